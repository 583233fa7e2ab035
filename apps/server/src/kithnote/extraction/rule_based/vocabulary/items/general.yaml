statement:
  fatigue:
    - tired, tiredness, tires, tiring easily, fatigue*, exhausted, exhaustion, weary, drained, sluggish
    - worn|wiped|tuckered|pooped|washed|tired|zonked out, shattered, knackered, bushed, run down
    - no|low|little|zero|less energy, lack*|out (of|in) energy, energy ... low|gone|down|poor|zero
    - not have|got (any|much|the) energy, out of steam|gas, done in, no get up and go, listless, wiped
    - wore|wears $object out, is|was|seems (totally|completely|just) beat|spent|dragging, no stamina
    - running on empty|fumes, dead on $possessive feet
  weakness:
    - weak, weaker, weakness, feeble, frail, frailer, no|little|less strength, asthenia, floppy
    - lost|losing|lacks ($possessive) strength, not have|got (any|much|the) strength, deconditioned
    - legs|knees ... jelly|jello|rubber|rubbery|noodles, $hardly stand, not hold $reflexive up
  fever:
    - fever, fevers, feverish, febrile, pyrexia, pyrexial, burning up, hot|warm to (the) touch
    - running|has|had|got|spiked|spiking a (slight|high|bit) (of) (a) temperature, high temperature
    - forehead ... hot|warm|burning, feels|felt ($degree) hot|warm, raised|elevated temperature
  chills:
    - chills, shiver*, shivery, rigor, rigors, rigours, teeth ... chattering, not get|stay|keep warm
    - chilled, goosebumps, hot and cold, shaking with (the) cold, $feel ($degree) cold|chilly|freezing
    - freezing cold
  sweating:
    - sweat*, sweaty, clammy, diaphoretic, diaphoresis, perspire*, perspiration, hot flash*|flush*
  drowsiness:
    - drowsy, drowsier, drowsiness, sleepy, sleepier, sleepiness, groggy, lethargic, lethargy, dozy
    - somnolent, somnolence, dopey, sedated, nodding|drifting|dropping off, zombie, half asleep
    - $keep falling asleep, $keep dozing (off), not|$hardly|$trouble (to) stay|staying awake
    - not|$hardly|$trouble (to) $keep $possessive eyes open, not|$hardly|$trouble (to) $keep $object awake
    - sleeping|slept|asleep|sleeps (nearly|almost) all day, sleeping|sleeps (a) (lot|much|way) more
    - sleeping|slept|asleep most of the day, sleeping a lot, in and out of sleep
  malaise:
    - unwell, malaise, under the weather, out of sorts, off color, peaky, is|bit|very|been poorly
    - not (been) $feel|look|looking (very|too|so|that|at) (all) well|good|great|right|hot, flu like
    - $feel|seems|seemed (a) ($degree) off|ill|rough|lousy|rotten|crummy|crappy|awful|terrible|poorly
    - $feel (a) ($degree) blah|yucky|grotty|crook|rubbish|bad|horrible|dreadful|funny|icky, sickly
    - $feel like crap|death|garbage|rubbish, not (been|feeling|seem|quite|really) (like) herself|himself
    - coming down with something, just (a) (bit|little) off
  pallor:
    - pale, paler, pallor, pallid, pasty, ashen, ashy, washed out looking, white as a sheet|ghost
    - $link (a) ($degree) gray, gray in the face, went|gone|turned ($degree) white, sallow, gray and
    - no color in, color ... drained, lost (all) $possessive color, and gray, like a ghost, waxy
  weight_loss:
    - lost|losing|lose|loses|dropped|dropping|shed|shedding ... weight, weight loss, thinner, gaunt
    - lost|dropped|down|shed (about|another|by|almost|nearly|over) $number|a lb|kg|stone
    - wasting away, skin and bone|bones, cachectic, emaciated, $number lb|kg lighter|down|loss
    - $clothes ... hanging|falling|hang off, $clothes|rings|belt ... loose|looser|baggy, skinnier
    - weight (is|has|keeps) (been) dropping|falling
  weight_gain:
    - gain* ... weight, weight gain, put|putting|puts on ... weight, $number lb|kg heavier|up|gain
    - gain*|up|jumped (about|another|by|almost|nearly|over) $number|a lb|kg|stone
    - put on (about|another|almost|nearly|over) $number|a lb|kg|stone, gained a few|couple
    - weight (is|has|keeps) (been) creeping|climbing|going up
  insomnia:
    - insomnia, sleepless, not (get|go|fall|getting) (back) (to) sleep|asleep, not sleeping|slept
    - $trouble (to) (getting|falling|staying|going) (back) (to) sleep|sleeping|asleep, not stay asleep
    - $hardly (got|had) (any) slept|sleep|sleeping, slept|sleeping|sleeps ($degree) $poorly|fitfully
    - $poorly|broken|no|little|restless|disturbed|fitful|interrupted sleep, toss* and turn*
    - up|awake (nearly|almost) all|half|most|much (of) (the) night, $poorly|restless|broken night
    - not (get|getting) much|any sleep, wide awake at|since|until|from, awake since|until|till|from
    - $keep waking, woke|waking|wakes|awake|up (up) ... $number|several|multiple|many times|x ... night
    - woke|waking|wakes (up) $number|several|multiple|many times|x, woke|waking (up) every, lay awake
    - up and down all night, sleep was|is ($degree) $poorly|broken, awake for hour, up since|until $number
  nightmares:
    - nightmares, had|having|has|from|another (a) (bad|terrible) nightmare, night terror|terrors
    - bad|terrible|awful|horrible|scary|vivid|frightening|disturbing|nasty dream|dreams
    - act* out ($possessive) dreams, scream*|shout*|yell*|thrash* (out) in $possessive sleep
  restless_legs:
    - restless|jumpy|twitchy|fidgety leg|legs, legs ... restless|jumpy|jumping|twitchy|crawling, rls
    - not $keep $possessive legs still, legs ... not stay|keep|stop|settle, creepy crawly ... legs

  rash:
    - rash, rashes, hives, welts, urticaria, eczema, dermatitis, blotchy, blotches, shingles, psoriasis
    - red|pink (little|raised) bumps|spots|dots, broke|broken|breaking out in spots|bumps, petechiae
  itching:
    - itch*, itchy, itchiness, pruritus, pruritic, scratching, scratched $reflexive raw, clawing at
  bruising:
    - bruise*, black and blue, black eye, contusion, contusions, ecchymosis, hematoma, haematoma
    - purple mark|marks|patch|patches|spot|spots|blotch|blotches, shiner
  bleeding:
    - bleed, bleeds, bleeding, bled, nosebleed, nosebleeds, bloody nose, epistaxis, hemorrhage*
    - haemorrhage*, blood everywhere|pouring|gushing|spurting|oozing|coming|soaking|dripping|running
    - oozing|losing|lost|gushing|spurting|pouring ... blood, lot|lots|pool of blood, blood all over
    - blood on $possessive|the pillow|sheets|bandage|dressing|gums, soaked|covered in|with blood
  skin_redness:
    - redness, reddened, erythema, erythematous, inflamed, excoriated, excoriation, chafe*, flushed
    - $pressure_point|$leg|$foot|$arm|$joint|skin|groin|area|incision|site|folds + red|pink|redder
    - red|pink area|areas|patch|patches|mark|marks|spot|streak|streaks, red and warm|hot|angry|raw
  pressure_sore:
    - bedsore, bedsores, bed|pressure sore|sores|ulcer|ulcers|injury|wound, decubitus, decub, pu, dti
    - stage $number|i|ii|iii|iv ... $pressure_point|ulcer|sore, skin (is) breakdown|breaking, unstageable
    - a|open|new|the|small sore ... $pressure_point, ulcer + $pressure_point, pressure area|spot
    - open|broken area|spot|skin + $pressure_point, $pressure_point wound
  wound:
    - wound, wounds, laceration, lacerations, lac, abrasion, abrasions, gash*, graze*, scrape*, ulcer
    - skin tear|tears, blister*, scab, scabs, a|small|deep|little|nasty|big|new|the|tiny cut|scratch
    - cut|nicked|sliced|skinned|tore|split|scratched (open) $possessive ($side) $body, cut $reflexive
    - cut|cuts|scratch|scratches on|to|above|over ... $body|eyebrow, open sore|sores|area, incision
    - a|new|small sore on, sores on, tore|broke|torn|broken (the) skin, puncture, ulcers
  dry_skin:
    - skin|$leg|$foot|$arm|elbows|scalp + flaky|flaking|peeling|scaly|chapped, xerosis
    - skin|heels|hands + cracked|cracking, dry (itchy) skin|patches|legs|hands|heels|feet|scalp
    - skin|legs|hands|heels|feet|shins|elbows ... dry
  jaundice:
    - jaundice, jaundiced, icteric, icterus, skin|eyes|whites|face|sclera + yellow*|yellowish
    - $pronoun $link ($link) (a) ($degree) yellow|yellowish, yellow tinge|tint
  hair_loss:
    - hair loss, alopecia, hair ... falling|coming|fell|came|comes out, losing|lost ... hair
    - clumps|handfuls of hair, hair + thinning|shedding, going bald, bald patch|patches|spot|spots

  # A health statement that has no item of its own.
  other:
    - infection, infected, uti, pneumonia, covid, flu, bronchitis, cellulitis, sepsis, septic, virus
    - lump, lumps, abscess, boil on, cyst, stye, conjunctivitis, pink eye, hernia, hemorrhoids, piles
    - pus, anemia, anemic, blood clot, dvt, gassy, flatulence, belching, burping, snoring, apnea
    - has|have|had|got|caught|getting|with a|some (bad|terrible|nasty|stomach|head|chest) cold|bug
    - bp|sugar|glucose|oxygen|sats|pulse|hr ($link) ($link) (a) ($degree) high|low|elevated
    - $body|mole|stoma|breathing $link (a) ($degree) funny|odd|strange|weird|different|wrong|worse
    - something wrong with $possessive, eye|eyes + watery|crusty|goopy|weepy|bloodshot|gunky|red
    - tested positive, ingrown, crackles, rhonchi, hypoglycemia, hypoglycemic, hypotensive, had a hypo
    - discharge|drainage from, mottled, mottling, having|had a (mini) stroke|tia, a heart attack

ignored:
  figures_of_speech:
    - sick and tired, tired of, no sweat, sweat pants|shirt|suit, in $possessive sweats, weak tea|coffee
    - wound up|down, rash decision, itching to, scratch that, chilled out, flu shot|jab|vaccine|season
    - covid shot|jab|vaccine|booster|test, wiped $possessive|the|down|up|it|him, pale yellow|ale|blue
    - nearly|almost|about had|died a|of heart|stroke (attack), gave|give|giving me|us a heart attack
    - wound nurse|clinic, blister pack|packs, scratching $possessive|my head, flushed the|it|them
    - scraped $possessive|the plate|bowl, cabin|hay fever, catheter|line|tube|port flushed
