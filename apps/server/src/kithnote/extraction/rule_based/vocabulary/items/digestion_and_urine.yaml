statement:
  nausea:
    - nausea, nauseous, nauseated, queasy, queasiness, $feel (a) ($degree) sick, retch*, dry heave*
    - sick to $possessive stomach, upset $belly, $belly ... upset|churning|unsettled|turning
    - bilious, $feel like vomiting|puking
    - like $pronoun (is|was) (going|about) (to|might|could) $vomit, green around|round the gills
    - turns|turned $possessive stomach, want* to $vomit
    - $belly ... flips|somersaults|icky|funny|off|dodgy|sour|rolling|queasy
    - makes|made $object gag|heave|sick, $belly $feel (a) ($degree) icky|funny|off, seasick
    - sickly feeling, looks|looked (a) ($degree) green, pukey
    - $named_medication for (the|her|his) nausea, want*|going|about to hurl|heave
    - $feel (like) $pronoun ... be sick, $belly ... not right|good|happy|settled
    - $belly ... $abnormal|iffy|delicate|wobbly|upside, sick feeling, sick at $possessive stomach
    - sick bowl|bucket|bag, heaving, vomiting sensation|feeling
    - $belly trouble|troubles|issues|problems, carsick, gag* at the smell|sight|thought
    - smell|sight|thought of ... $make $object gag|heave|sick|ill
    - upset|upsets|upsetting $possessive $belly
  vomiting:
    - $vomit, been|being sick
    - was sick $number|once|twice|again|after|in|all|on|everywhere|this|last
    - not $keep|hold ... down, brought|bring*|came|threw ... back up, threw ... up, hurled
    - lost $possessive breakfast|lunch|dinner, brought up $possessive $meal, regurgitate*, sicked up
    - tossed $possessive cookies, chundered, came (right|straight) back up
    - nothing ... stay*|staying down, not stay down, was|got sick all over, sick x1|x2|x3, vomitus
    - sick as a dog|parrot, getting|got sick $number|once|twice|after|in|on, chunder*
    - brought|bring* ~ $meal|$food|$medication|it|everything up, threw|throwing|throws up
    - $unable (to) $keep ~ anything|$food|$beverage|it down
    - sick in the|a bucket|bowl|sink|toilet|car|bed, $meal|$food came (right|straight) up
  diarrhea:
    - diarrhea, the runs|trots|squirts|squits, $stool + loose|watery|runny|liquid|explosive
    - going|went|goes|running straight|right through $object, runny $belly
    - $stool ... like water|soup|gravy, loose bowel movement|movements
    - bowel movement|movements ... loose|watery|runny, upset bowels, $stool ... pouring|mushy
    - the shits, gippy tummy, the skitters|scoots, on the toilet|loo all day|morning|night|afternoon
    - type $number|6|7 loose, $stool ... runnier|looser|sloppy|soupy|squirty
    - $go|ran|run* (straight|right) through $object, bowels ... loose|$nagging, lbm, dysentery
  constipation:
    - constipated, constipation, bunged|backed|blocked|bound|plugged|stopped up, impacted, impaction
    - no|not|without ... $stool ... day|week, no|not ... $stool (movement|movements) since
    - no|not|without ... $stool movement|movements ... day|week
    - day ... no|without (a) $stool (movement)
    - not (been|gone) (to) (the) ($toilet) for|in $number day, can|could not poop|poo, straining
    - $stool + hard|pellets|pebbles|rabbit, $trouble pooping, still no|not (a) $stool (movement)
    - not (moved|opened) $possessive bowels, bowels not open|opened|moved, bno
    - rabbit pellets|droppings|poop, nothing is moving, not (been|gone) for a bm
    - not (been|gone) for a bm since, not gone since|in|for $weekday|$number|day
    - not (had) (a) $stool (movement) yet|all
    - $trouble having|passing|with (a|her|his) $stool (movement)
    - not (been|gone) to the $toilet since|for|in
    - $stool (is|was|has) not passed|passing|coming|come
    - not (make|pass|passed|passing|done) $stool for|since|from
    - $toilet ... nothing happened|came|doing, try*|tried to go ... nothing
    - no luck on|in the $toilet, $number day since ... $stool
    - day $number (of|with) no|without $stool (movement), strain* to go|poop|poo|pass
    - $stool ... rock|rocks|marbles, not (been) regular, clogged up
    - still not gone|been $sentence_end|$comma, can|could not go for|in $number day, all clogged
    - nothing from the|$possessive bowels, bowels ... not moving|working|moved
    - bowels ... sluggish|slow|stuck|stopped
  heartburn:
    - heartburn, heart burn, reflux, indigestion, gerd, dyspepsia, acid|sour stomach, acid coming up
    - food|dinner|lunch|it|onions ... repeating on, burning ... after eating|meals
    - acid ... throat|mouth, acidity, burning ... behind $possessive breastbone
    - sour taste|burps|burp, acid ... bad|back|again|$nagging
    - burning ... throat|chest after eating|meals|food|dinner|lunch
    - gastric problem|trouble|issue|issues
  hematemesis:
    - hematemesis, haematemesis, $vomit + blood|bloody, coffee ground|grounds, $vomit ... bright red
    - $vomit + coffee ground|grounds, brought|bringing up blood, been|being|was sick ... blood
    - brought|bringing up ... of blood, $vomit ... black, $vomit ... like coffee
  blood_in_stool:
    - $stool|diarrhea + blood|bloody|black|tarry|tar|maroon, melena, melaena, hematochezia, brbpr
    - bowel movement + blood|bloody|black|tarry, rectal|rectum|gi + bleed*|blood
    - blood ... toilet (paper|bowl), blood when ($pronoun|i) wipe*, bleeding from $possessive bottom
    - $stool ... dark|bright red, blood ... back passage, blood in the bowl|pan|commode
    - red|pink on|in the toilet (paper|bowl|water), toilet|bowl (water) $be (bright) red
    - bleeding|blood from $possessive|the rectum|backside|bum|behind|anus
    - hemorrhoids|piles ... bleeding|bled, $stool ... dark and sticky|tarry
  bowel_incontinence:
    - $incontinent + $stool|fecal
    - soil*|messed|pooped|pooed|dirtied (in) ($possessive|the) $underwear|bed
    - soil*|messed|pooped|pooed|shat $reflexive, $stool|diarrhea accident|accidents, soiled
    - doubly|double $incontinent, lost control of $possessive bowels
    - $stool in $possessive $underwear, accident ... $stool, not make it ... for a bm|poo|poop
    - a blowout, $stool|diarrhea (all) over|down|in $possessive|the bed|leg|legs|floor|sheets
    - not make it to the $toilet ... bm|poo|poop, had (an|a) ($stool) accident ... $stool
    - messy accident, had a|an|another $stool|messy accident, filled $possessive $underwear
    - dirty $underwear, $stool|diarrhea on|in the|$possessive $floor|$seat|$underwear|shower
    - $stool + leak*|leakage|smear*|seep*, $unable (to) hold|control $possessive bowels|$stool
    - covered in $stool|diarrhea, bowel accident|accidents|$incontinent
  dry_mouth:
    - mouth|tongue + dry|parched|sandpaper|cotton, cottonmouth, xerostomia, no saliva|spit
    - mouth|tongue ... sahara|desert|sawdust|sticky, tongue ... stick*|stuck ... roof
    - throat $link dry|parched, lips ... stick*|stuck together, mouth ... gummy|pasty
  mouth_sores:
    - mouth|tongue|gum|gums|lip|oral + sores|ulcer|ulcers|blisters|lesions, thrush, mucositis
    - canker|cold sore|sores, stomatitis, sore mouth|tongue, mouth|tongue ... sore|raw
    - white patches|coating ... tongue|mouth, a sore ... mouth|tongue|lip|cheek|gum
    - sores|ulcers|blisters inside|in ... cheek|cheeks|lips
    - raw spot|spots|patch|patches ... mouth|tongue|gums
    - sore|ulcer|blister ... inside ... cheek|lip|mouth
    - white|red|sore spots|patches|bumps on|in|inside $possessive tongue|mouth|gums
  hiccups:
    - hiccup*, hiccough*
  bowel_movement:
    - bm, bms, bowel movement|movements|motion|action, poop*, poo, poos, pooed, stool, stools
    - bowels (have|were) open|opened|moved, moved|opened $possessive bowels, defecate*
    - passed a motion, bo x1|x2|x3|today|type, finally went .|$comma|!|today|this
    - success|result|luck on|in the $toilet, did $possessive business
    - bowels ... moving|working|moved, had a (good|big) movement|clearout, took a dump

  urinary_incontinence:
    - $incontinent, $incontinent + urine|urinary|bladder, doubly|double $incontinent, enuresis
    - bedwetting, wet|wets|wetting|peed|weed|peeing|urinated (on) $reflexive
    - had|having (an|another|$number) accident
    - wet|wets|wetting|peed|soaked|leaked (in|through) ($possessive|the) $underwear|bed|chair|couch
    - $underwear|bed ($link) ($degree) wet|soaked|soaking|saturated|sodden
    - leak*|dribble* + urine|pee, not (quite) make|get|reach (it) (to) the $toilet
    - not make it in time, had|having ($number) accidents
    - bladder|pee|urine|wee accident|accidents|leak|leaks|leakage
    - lost control of $possessive bladder, peed|urinated|weed on|in the floor|carpet|hallway|closet
    - woke (up) wet|soaked, leak* when $pronoun, puddle ... chair|floor|under
    - not hold $possessive|it urine|bladder|pee|wee|in, wet|soaked|soaking (right) through
    - wet|soaked $underwear|bed, accidents, an accident overnight|in
    - change* the sheets|bed|bedding $number|twice|again
    - $pronoun was soaked|soaking|wet $sentence_end|$comma|this|when
    - pee|pees|peeing|wee in|on the|$possessive bed|$underwear, had|having a accident
    - mattress|chair|cushion|chux|liner $link ($link) wet|damp|soaked
    - both|each|every times|time ... wet, changed ($object) ... wet
    - not $get|$make (it) (there) in time, $unable (to) control $possessive bladder|urine|pee
    - no bladder control, smell* of|like urine|pee|wee, leaks|leaking|leakage ... $underwear
    - wet|damp patch|spot on
    - $pronoun $be wet $sentence_end|$comma|again|at|this|twice|x1|x2|x3|when
    - wet x1|x2|x3|overnight|again, found $object wet|soaked, $underwear $link heavy|damp|full
    - dribble*|leak*|pee*|wee* (all) down|over|into $possessive $underwear|leg|legs
  urinary_frequency:
    - $urinate ... lot|constantly|often|frequently|every|nonstop|loads, $urinate more, nocturia
    - polyuria, frequent|constantly|$keep (needing|having) (to) $urinate, urinary frequency|urgency
    - urgency, $urinate all the|night|day (time), $toilet every|constantly, frequency
    - $keep (needing|having|wanting) (to) going|running|go (to) the $toilet
    - $keep needing the $toilet
    - $number|several|many times|x|trips (in|last) (the) (night) to|for (a|the|use) (the)
      $urinate|$toilet
    - $toilet|pee|wee (about|like) $number times, back and forth to the $toilet
    - in and out of the $toilet
    - running|trips|going|goes|up ... $toilet ... all|lot|constantly|often
    - up and down to the $toilet, need*|has|have|having to $urinate|go ... constantly|every|often
    - need*|has to $urinate|go all the time, $urinate $number times, lives|living in|on the $toilet
    - $number trips to the $toilet, $urinate ... $often, $urinate like a racehorse|horse
    - $toilet ... $often, always (needing|wanting|running) (to) (the) $toilet|$urinate
    - has|had|needs to go (again) every, up ... every ... to $urinate
    - up ... $often ... to $urinate|$toilet
    - up (a) $often (at|in|during) (the) night to (go) (to) (the) $urinate|$toilet
    - up every ... to|for (a|the) $urinate|$toilet, frequency|urgency $comma|and burning
    - burning $comma|and frequency|urgency
  painful_urination:
    - dysuria, $pain|burn*|sting*|stung (to|on|with|when|while|during) ($pronoun) $urinate
    - burning (sensation|feeling) on|with|when|while|during ($pronoun) $urinate
    - $urinate burns|stings|hurts, burn*|sting*|hurts when $pronoun goes|went
    - $urinate is|was ($degree) painful, $urinate ... razor|razors|glass|fire
    - wince*|cry*|yelp* (out) when $pronoun $urinate, burning down there
    - $urine + stings|stinging|burns|burning, $toilet ... and $say it burns|stings
    - frequency|urgency $comma|and burning, burning $comma|and frequency|urgency
  blood_in_urine:
    - hematuria, haematuria, $urine|$urinate + blood|bloody|pink|red|clots|pinkish
    - cloudy|dark ... blood in it, $urine ... cranberry|rose|wine|rusty
  low_urine_output:
    - not|$hardly (been|had) (a) $urinate, $hardly (passed|passing|made|done) any $urine
    - passed|passing (very|a) little $urine, oliguria, anuria, urinary retention
    - scant|low|decreased|reduced|poor|little|no|minimal|less (urine|urinary) output|urine|pee|wee
    - $urinate (very|a) less|little, only $urinate once|twice
    - output ... low|down|scant|poor|minimal, $underwear ... dry all|since, $trouble $urinate
    - not much urine|pee|wee, bag ... empty, only|just a dribble|trickle, no void|voids|voiding
    - not (been) passing much, few drops of $urine, $urinate ... less|hardly|barely
    - not $urinate much, dry $underwear all|since, not been for a wee|pee
    - not (have|done|do) a $urinate, not|$hardly (been) $urinate all day|night|morning
    - few drops $come, stream ... weak|slow|trickle, $unable (to) empty|emptying $possessive bladder
    - nothing in the|$possessive (catheter|foley) bag, not (been) $make (much|any) urine
    - retaining urine, hesitancy, only (been|had|done) (for) $number wee|pee|wees|pees
    - only (been|gone|went) (to) (the) ($toilet) once
  urine_change:
    - $urine +
      dark|darker|cloudy|smelly|smell*|strong|foul|odor|stink*|concentrated|murky|brown|amber
    - $urine + sediment|orange|malodorous|fishy|ammonia|cola
    - it is|was|looks ($degree) cloudy with|and
    - $urine ...
      tea|cider|coke|foamy|frothy|milky|thick|reeks|pungent|funny|turbid|odorous|stank|whiffy
    - $urine ... $abnormal|gritty|bits|syrup|beer|whiff, $urine ... deep|dark yellow
    - it is|was|looks|smells cloudy|foul|murky, strong|foul|unpleasant odor ... $urine
    - $urine ($link) (yellow|clear) $comma (but|and|with) (a) cloudy|strong|foul|dark

ignored:
  figures_of_speech:
    - step|bar|foot|shower|kitchen|piano|perching stool, on|off|over a|the stool, worried sick
    - sick of, makes|made me (feel) sick, car accident, is|was (just|so|totally) pooped
    - black coffee|tea, came|brought (it) back up to $number|normal
    - been|being sick with|for|all|since|lately, backed up the|a|$possessive|my
    - traffic|sink|drain|toilet ($link) backed|blocked|stopped|clogged up
