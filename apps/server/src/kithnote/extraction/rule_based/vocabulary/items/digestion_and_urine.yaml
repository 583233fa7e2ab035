statement:
  nausea:
    - nausea, nauseous, nauseated, queasy, queasiness, $feel (a) ($degree) sick, retch*, dry heave*
    - sick to $possessive stomach, upset $belly, $belly ... upset|churning|unsettled|turning, bilious
    - $feel like vomiting|puking, like $pronoun (is|was) (going|about) (to|might|could) $vomit
    - green around|round the gills, turns|turned $possessive stomach, want* to $vomit
  vomiting:
    - $vomit, been|being sick, was sick $number|once|twice|again|after|in|all|on|everywhere|this|last
    - not $keep|hold ... down, brought|bring*|came|threw ... back up, threw ... up, hurled
    - lost $possessive breakfast|lunch|dinner, brought up $possessive $meal, regurgitate*, sicked up
  diarrhea:
    - diarrhea, the runs|trots|squirts|squits, $stool + loose|watery|runny|liquid|explosive
    - going|went|goes|running straight|right through $object, runny $belly
  constipation:
    - constipated, constipation, bunged|backed|blocked|bound|plugged|stopped up, impacted, impaction
    - no|not|without ... $stool ... day|week, no|not ... $stool (movement|movements) since
    - no|not|without ... $stool movement|movements ... day|week, day ... no|without (a) $stool (movement)
    - not (been|gone) (to) (the) ($toilet) for|in $number day, can|could not poop|poo, straining
    - $stool + hard|pellets|pebbles|rabbit, $trouble pooping, still no|not (a) $stool (movement)
    - not (moved|opened) $possessive bowels, bowels not open|opened|moved, bno
  heartburn:
    - heartburn, heart burn, reflux, indigestion, gerd, dyspepsia, acid|sour stomach, acid coming up
  hematemesis:
    - hematemesis, haematemesis, $vomit + blood|bloody, coffee ground|grounds, $vomit ... bright red
    - $vomit + coffee ground|grounds, brought|bringing up blood, been|being|was sick ... blood
  blood_in_stool:
    - $stool|diarrhea + blood|bloody|black|tarry|tar|maroon, melena, melaena, hematochezia, brbpr
    - bowel movement + blood|bloody|black|tarry, rectal|rectum|gi + bleed*|blood
    - blood ... toilet (paper|bowl), blood when ($pronoun|i) wipe*, bleeding from $possessive bottom
  bowel_incontinence:
    - incontinent + $stool|fecal, soil*|messed|pooped|pooed|dirtied (in) ($possessive|the) $underwear|bed
    - soil*|messed|pooped|pooed|shat $reflexive, $stool|diarrhea accident|accidents, soiled
    - doubly|double incontinent, lost control of $possessive bowels, $stool in $possessive $underwear
    - accident ... $stool
  dry_mouth:
    - mouth|tongue + dry|parched|sandpaper|cotton, cottonmouth, xerostomia, no saliva|spit
  mouth_sores:
    - mouth|tongue|gum|gums|lip|oral + sores|ulcer|ulcers|blisters|lesions, thrush, mucositis
    - canker|cold sore|sores, stomatitis, sore mouth|tongue, mouth|tongue ... sore|raw
    - white patches|coating ... tongue|mouth, a sore ... mouth|tongue|lip|cheek|gum
  hiccups:
    - hiccup*, hiccough*
  bowel_movement:
    - bm, bms, bowel movement|movements|motion|action, poop*, poo, poos, pooed, stool, stools
    - bowels (have|were) open|opened|moved, moved|opened $possessive bowels, defecate*
    - did|had|went (a) number $number, passed a motion

  urinary_incontinence:
    - incontinent, incontinent + urine|urinary|bladder, doubly|double incontinent, enuresis, bedwetting
    - wet|wets|wetting|peed|weed|peeing|urinated (on) $reflexive, had|having (an|another|$number) accident
    - wet|wets|wetting|peed|soaked|leaked (in|through) ($possessive|the) $underwear|bed|chair|couch
    - $underwear|bed ($link) ($degree) wet|soaked|soaking|saturated|sodden, leak*|dribble* + urine|pee
    - not (quite) make|get|reach (it) (to) the $toilet, not make it in time, had|having ($number) accidents
    - bladder|pee|urine|wee accident|accidents|leak|leaks|leakage, lost control of $possessive bladder
    - peed|urinated|weed on|in the floor|carpet|hallway|closet, woke (up) wet|soaked
  urinary_frequency:
    - $urinate ... lot|constantly|often|frequently|every|nonstop|loads, $urinate more, nocturia, polyuria
    - frequent|constantly|$keep (needing|having) (to) $urinate, urinary frequency|urgency, urgency
    - $urinate all the|night|day (time), $toilet every|constantly, frequency
    - $keep (needing|having|wanting) (to) going|running|go (to) the $toilet, $keep needing the $toilet
    - $number|several|many times|x|trips (in|last) (the) (night) to|for (a|the|use) (the) $urinate|$toilet
    - $toilet|pee|wee (about|like) $number times, back and forth to the $toilet, in and out of the $toilet
  painful_urination:
    - dysuria, $pain|burn*|sting*|stung (to|on|with|when|while|during) ($pronoun) $urinate
    - burning (sensation|feeling) on|with|when|while|during ($pronoun) $urinate, $urinate burns|stings|hurts
    - burn*|sting*|hurts when $pronoun goes|went, $urinate is|was ($degree) painful
  blood_in_urine:
    - hematuria, haematuria, $urine|$urinate + blood|bloody|pink|red|clots|pinkish
  low_urine_output:
    - not|$hardly (been|had) (a) $urinate, $hardly any $urine, oliguria, anuria, urinary retention
    - scant|low|decreased|reduced|poor|little|no|minimal|less (urine|urinary) output|urine|pee|wee
    - $urinate (very|a) less|little, only $urinate once|twice, output ... low|down|scant|poor|minimal
    - $underwear ... dry all|since, $trouble $urinate, not much urine|pee|wee, bag ... empty
  urine_change:
    - $urine + dark|darker|cloudy|smelly|smell*|strong|foul|odor|stink*|concentrated|murky|brown|amber
    - $urine + sediment|orange|malodorous|fishy|ammonia|cola, it is|was|looks ($degree) cloudy with|and

ignored:
  figures_of_speech:
    - step|bar|foot|shower|kitchen|piano|perching stool, on|off|over a|the stool, worried sick, sick of
    - makes|made me (feel) sick, car accident, is|was (just|so|totally) pooped, black coffee|tea
