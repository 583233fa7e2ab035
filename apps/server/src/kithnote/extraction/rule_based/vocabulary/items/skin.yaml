statement:
  rash:
    - rash, rashes, hives, welts, urticaria, eczema, dermatitis, blotchy, blotches, shingles
    - psoriasis, red|pink (little|raised) bumps|spots|dots, broke|broken|breaking out in spots|bumps
    - petechiae, spots|bumps (all) on|over|across ... $body|back|body|torso
    - breaking|broke|broken out in, spotty, $come out|up in ... spots|bumps|dots|blotches
    - raised|itchy bumps|spots|patches, heat bumps, prickly heat, pimples
    - yeast ... under|folds|groin, ringworm
  itching:
    - itch*, itchy, itchiness, pruritus, pruritic, scratching, scratched $reflexive raw, clawing at
    - skin ... crawling, scratches|scratched (at) $possessive ... all|constantly|raw|until
    - not stop scratching, dig*|claw*|rake*|scratch* at $possessive ($side) $body|back
    - scratch marks, scratches $reflexive|$possessive
  bruising:
    - bruise*, black and blue, black eye, contusion, contusions, ecchymosis, hematoma, haematoma
    - purple mark|marks|patch|patches|spot|spots|blotch|blotches, shiner
    - $arm|$leg|$joint ... purple|purplish, discoloration|discolouration
    - colors|colours of the rainbow, bruise|bruises ... turn*|going|gone blue|purple|yellow|green
    - bruise|bruises ... blue|purple|bluish, $body ... black|blue and purple|yellow|green
    - dark|blue mark|marks on
  bleeding:
    - bleed, bleeds, bleeding, bled, nosebleed, nosebleeds, bloody nose, epistaxis, hemorrhage*
    - haemorrhage*, blood everywhere|pouring|gushing|spurting|oozing|coming|soaking|dripping|running
    - oozing|losing|lost|gushing|spurting|pouring ... blood, blood all over
    - blood on $possessive|the pillow|sheets|bandage|dressing|gums, soaked|covered in|with blood
    - pool of blood, is|was (a) lot|lots of blood
    - blood on|in $possessive|the $clothes|tissue|sock|toothbrush|towel|sleeve, drew blood
    - bloody gums|lip|knee|elbow|bandage, blood ... seep*|ooze*|leak*|trickle*|soak*
    - blood (noted|seen|found) on|in ($possessive|the) $underwear
  skin_redness:
    - redness, reddened, erythema, erythematous, inflamed, excoriated, excoriation, chafe*, flushed
    - $pressure_point|$leg|$foot|$arm|$joint|skin|groin|area|incision|site|folds + red|pink|redder
    - red|pink area|areas|patch|patches|mark|marks|spot|streak|streaks, red and warm|hot|angry|raw
    - groin|skin|$pressure_point|folds ... raw|angry, angry (looking) red (patch|area|mark|spot)
    - nappy|diaper rash, red ring|line|lines, red|raw under|between|around $possessive|the
    - $face|neck|$chest|$belly $link (bright) red, warm|hot|shiny and red, it|they|$number $link red
  pressure_sore:
    - bedsore, bedsores, bed|pressure sore|sores|ulcer|ulcers|injury|wound, decubitus, decub, pu
    - dti, stage $number|i|ii|iii|iv ... $pressure_point|ulcer|sore, skin (is) breakdown|breaking
    - unstageable, a|open|new|the|small sore ... $pressure_point, ulcer + $pressure_point
    - pressure area|spot, open|broken area|spot|skin + $pressure_point, $pressure_point wound
    - sore on $possessive ($side) $pressure_point, skin ... broken|breaking|broke down
    - $pressure_point ... opened|open
  wound:
    - wound, wounds, laceration, lacerations, lac, abrasion, abrasions, gash*, graze*, scrape*
    - ulcer, skin tear|tears, blister*, scab, scabs
    - a|small|deep|little|nasty|big|new|the|tiny|open cut|scratch
    - cut|nicked|sliced|skinned|tore|split|scratched (open) $possessive ($side) $body
    - cut $reflexive, cut|cuts|scratch|scratches on|to|above|over ... $body|eyebrow
    - open sore|sores|area, incision, a|new|small|little|big sore on, sores on
    - tore|broke|torn|broken (the) skin, puncture, ulcers, nicked|scratched|gashed $reflexive
    - took|taken|tore|ripped|peeled (the|some) skin off, skin ... tore|torn|ripped|split
    - barked $possessive shin, needed|got|has stitches, steri strips
    - skin ... peeled|sheared|flap|open|broken, nick|nicks|split|crack|cracks|gouge on|in ... $body
    - skinned, raw spot|patch|area, stitches ... open*|popped|out, sores
  dry_skin:
    - skin|$leg|$foot|$arm|elbows|scalp + flaky|flaking|peeling|scaly|chapped, xerosis
    - skin|heels|hands + cracked|cracking, dry (itchy) skin|patches|legs|hands|heels|feet|scalp
    - skin|legs|hands|heels|feet|shins|elbows ... dry
    - skin ... paper|parchment|sandpaper|leather|alligator|lizard, flaking, flaky
  jaundice:
    - jaundice, jaundiced, icteric, icterus, skin|eyes|whites|face|sclera + yellow*|yellowish
    - $pronoun $link ($link) (a) ($degree) yellow|yellowish, yellow tinge|tint, yellow as a
  hair_loss:
    - hair loss, alopecia, hair ... falling|coming|fell|came|comes out, losing|lost ... hair
    - clumps|handfuls of hair, hair + thinning|shedding, going bald, bald patch|patches|spot|spots
    - clumps ... out|brush|hairbrush|pillow|comb|drain
    - hair (all) over|on|in the|$possessive pillow|drain|brush|comb|shower
