statement:
  fall:
    - fell, fall, falls, fallen, falling, tumble*, took a spill|header, toppled, keeled over, glf
    - found|find ... on the ($toilet|kitchen|bedroom|hall) $floor, found on $floor, face planted
    - is|was|lying|laying|ended|landed|sitting (up) on the ($toilet|kitchen|bedroom) $floor
    - slid|slipped|rolled|sliding off|out|from ... $seat|$toilet
    - slid|lowered|sank ... to (the) $floor, slipped in|on, went down hard|on|in|like
    - went over backwards, went flying, hit the $floor, landed on $possessive
    - tripped|slipped|stumbled ... and fell|landed, tripped|slipped over|on|in ... and fell|landed
    - lost $possessive balance|footing ... and fell
    - legs|knee|knees|leg gave|buckled (out|way) and ($pronoun) fell
    - tripped|slipped ... and went down|over, tripped over, had a (nasty|bad|little) spill|slip|trip
    - came a cropper, down $pronoun went, went over on|in, took a dive|nosedive
    - legs|knee|knees|leg gave|buckled (out|way) and down $pronoun went, hit the deck
    - missed the|a step|chair|seat, found $object|$person down|lying|sprawled
    - pick*|get|got|lift* $object (up) off the $floor, went splat|sprawling
    - went right|straight down, went down on $possessive, been on the $floor
    - lying|laying in the hall|hallway|driveway|yard|garden|bathroom|kitchen
    - crumpled|lying|laying|sprawled|found ... bottom|foot of the stairs|steps, had a stack
    - stacked it, ended|landed|wound up on $possessive backside|bottom|bum|butt|knees|back|rear|side
    - on the $floor when i, $go down in the $toilet|kitchen|hall|hallway|yard|garden|shower|driveway
    - pitched forward|over, tipped over|backwards, wiped out on, lift assist
    - $unable (to) get up off|from the $floor, slipped off|down the|$possessive
    - lost $possessive footing and went, ended up on the $floor, bit the dust, went arse|ass over
    - sat down ... on the ($toilet|kitchen|bedroom) $floor
    - lost $possessive balance|footing ... on|to the ($toilet|kitchen|bedroom) $floor
  near_fall:
    - nearly|almost|near (had|took) (a|another)
      fell|fall|falls|fallen|tumble|toppled|tripped|slipped
    - nearly|almost went down|over|flying, stumble*, lost $possessive balance|footing, near miss
    - tripped, caught|steadied|grabbed $reflexive, caught|grabbed $object before|just|in
    - i|we caught $object, caught|grabbed $object before $pronoun fell|hit|went
    - legs|knee|knees|leg buckled, close call, legs|knee|knees|leg gave out|way
    - stopped|kept|saved $object (from) falling, started to fall, tripped|slipped over|on|in ... but
    - tripped|slipped over|on|in ... and nearly|almost fell, would have fallen
    - tripped|slipped over|on|in ... and|but i|we|$pronoun caught|grabbed
    - slipped|tripped|wobbled but, caught|grabbed (hold) (of) the rail|counter|wall|banister|table
    - about fell|went, nearly|almost ended|landed (up) on the $floor, lost $possessive balance but
    - nearly|almost went down|over in|on|at|by (the|$possessive) ($place|$toilet|$floor)
    - just saved $reflexive, like|liked to (have) fell|fallen
    - caught|grabbed (hold) (of|onto) the|my|a sink|door|doorframe|chair|bar|arm|dresser|walker ...
      time
    - start* to go|tip|topple|slide (down|over), nearly|almost lost|slid|ended|took
    - had to catch|grab $object, managed to catch|grab|steady $object|$reflexive
    - $joint|$leg ... nearly|almost gave|buckled, nearly|almost tip*|topple*|keel*|goes over
    - had|kept (a) (good) hold|grip of|on $object, nearly|almost came a cropper
    - nearly|almost hit the $floor|deck
  head_injury:
    - hit|hitting|bump*|bang*|knock*|struck|cracked|smacked|whacked|bashed|bonked|smashed ... $head
    - head injury|strike|trauma|wound, concussion, concussed, goose egg, head hit|struck|bounced
    - lump|knot|egg|gash|blow|cut|laceration on|to ... $head, split|cut|gashed $possessive $head
    - clonked|conked|clunked|donked|clocked|thumped|caught|hurt|slammed|clipped $possessive $head
    - landed|fell on $possessive head|face
    - cut|gash|bump|bruise|bleeding|blood on|from|to|above $possessive|the ($side) $head|eyebrow
    - split|cut|gashed $possessive eyebrow|brow
  injury:
    - injury, injuries, injured, sprain*, fracture*, dislocate*, hurt $reflexive, stubbed
    - pulled a muscle
    - broke|broken|cracked|twisted|jammed|wrenched|rolled ($determiner) ($side)
      $joint|$arm|$leg|$foot
    - broke|broken|cracked ($determiner|$number)
      rib|ribs|bone|bones|nose|pelvis|collarbone|femur|tooth
    - banged|bumped|knocked|whacked|shut|caught|trapped|slammed|hit $possessive ($side)
      $joint|$arm|$leg|$foot
    - $joint|$arm|$leg ($link|might) (be) broken
    - hurt $possessive ($side) $joint|$arm|$leg|$foot|ribs, dropped ... on $possessive $foot
    - walked into the|a door|wall|table
    - pulled|tore|torn|strained a|$possessive muscle|ligament|tendon|hamstring
    - went over on $possessive ankle, dog|cat bit|bite
    - walked|bumped|ran into the|a doorframe|doorway|cabinet|cupboard|dresser|counter
  burn:
    - burned|burnt|scalded|singed + $body|$reflexive, scald*, a|small|minor|bad|degrees|nasty burn
    - burn|burns on|to ... $body, burn mark|marks, spill*|spilt hot|boiling ... on|over|down
    - touched|grabbed the|a hot, sunburn, sunburned, sunburnt, got|was burned|burnt
    - hand|finger|fingers|arm on the|a (hot) stove|burner|iron|hob|oven|pan|radiator|heater
    - spill*|spilt ... tea|coffee|soup ... blister*, heating pad ... red|blister*|mark
  choking:
    - choke*, heimlich, down the wrong way|pipe|hole, back blows|slaps, abdominal thrusts
    - $food|pill|tablet ... lodged, something ... stuck in $possessive throat
  syncope:
    - fainted, fainting, faints, a faint, syncope, syncopal
    - passed|passing|passes|blacked|blacking out, blackout, blackouts
    - lost|loss|lose|losing (of) consciousness, loc, out cold, vasovagal, knocked out|unconscious
    - knocked $reflexive out, was out for (about) a|$number (few) minute|seconds|second|min
    - went limp ... came to|round, flaked out, a|sudden collapse, collapsed
    - fell out at|in church|the, done fell out, slump* ... $come round|around|to
    - $come round|around|to after, went out like a light and, lost a few seconds
    - eyes rolled ... out for
  seizure:
    - seizure, seizures, seizing, convulse*, convulsion, convulsions
    - is|been|started|was|still fitting, had|having|has a|another (small|big|short) fit
    - epileptic fit, tonic clonic, grand|petit mal, sz, postictal, post ictal
    - jerking|shaking all over and, eyes rolled back, whole body ... jerking
    - twitching|jerking|thrashing all over, foaming|frothing at the mouth
    - went (all) stiff|rigid and ... shaking|jerking
    - shaking|jerking and foaming|frothing|unconscious|unresponsive, arms and legs ... jerking
    - shaking violently|uncontrollably and, $go stiff|rigid and jerk*|shook|shake*|twitch*
    - body ... jerked|convulsed
  allergic_reaction:
    - allergic reaction|response, anaphylaxis, anaphylactic, a|bad|drug reaction to
    - reacting|reacted to the, having|had a (bad) reaction, allergy attack, allergies ... $nagging
    - angioedema, allergic to the new, be|is|was an allergy
    - broke|came out|up in hives|welts after|from, hives after|from
    - allergic to ... and (just|accidentally) ate|had|took|got
    - rash|hives from|after|since the|$possessive|starting (new) $medication
    - lip|lips|tongue ... $swollen|puffed (up) after ... $medication|eating|sting
  elopement:
    - $pronoun|$person|$spouse (is|has|was) (still|been) missing $after_missing, went|gone missing
    - elope*, elopement, not find him
    - not find her|$person anywhere|$sentence_end|$comma|and|i|$pronoun|$possessive|the
    - wandered|ran off|away, walked|drove|took off $after_missing|in|down|alone
    - slipped|snuck|sneaked|wandered out (of) the (front|back) house|door|building|gate|facility
    - got|walked out (of) the (front|back) door|gate
    - got|walked out of the house|building and|again|at|last|without|alone
    - $pronoun|$person (has|is) (just) disappeared|vanished|escaped, nowhere to be found|seen
    - got lost
    - police|neighbor|neighbors|stranger found|brought $object ... street|road|home|away|blocks|back
    - left the house ... alone|without|night, i|we (do|have) not|no know|idea where $pronoun is|went
    - open and $pronoun|$person (is|has) gone, no sign of $object|$person, absconded
    - wandered out|outside, $pronoun|$person is not in the house, let $reflexive out, silver alert
    - left|went ... and (still) has not come|returned|been
    - has (still) not come|gotten|got back|home, $pronoun|$person is gone and|$comma|from
    - not locate $object|$person, looked|searched|looking|searching everywhere for $object|$person
    - bed is empty
    - found $object|$person ... street|streets|blocks|block|road|highway|miles|mile|bus
    - turned up at ... house|station, did|done a runner, went awol|walkabout, was missing for
    - gave me|us|them the slip, made it (out) to the street|road
    - walked|went|left|drove (out|off) ... ago ... not back|home
    - i|we (have) lost $person|$object at|in the
    - went|left|gone ... ago and never|not came|come|returned
    - slipped|snuck|sneaked out while|when|and, not see $object|$person anywhere
    - not in $possessive bed|room and ... door|nowhere|anywhere
    - $pronoun|$person has been gone (for|since) (over|about) $number|this|noon
    - reported $object missing, searching|looking for $object for, $pronoun|$person is gone and
    - not anywhere in the house, nobody knows where $pronoun is|went, not in the house or
    - have|has not found $object|$person $after_missing|yet, got out during|in the night
    - nobody has seen $object|$person since|for|all|today|$sentence_end
    - $pronoun|$person is lost $after_missing|somewhere|outside
    - $pronoun|$person|and never came back|home
  emergency_visit:
    - to|in|at|from|into (the) er|ed|emergency, er|ed visit|trip, urgent care, walk in clinic
    - minor injuries, ambulance|paramedics|ems|emts|medics (just) came|took|arrived|checked|were|was
    - by|in (an) ambulance, rushed|took|taken|drove|went|sent ($object|$person) to (the) hospital
    - called|rang|phoned|dialed (an|the) ambulance|paramedics|ems, hospital by ambulance
    - ambulance|paramedics|ems|emts|medics (have|has|are|is) (just) left|been|here
  hospital_admission:
    - admitted, admission, readmitted, admitting $object, hospitalized, hospitalised, inpatient
    - $keep $object|$person (in) overnight, $keep $object|$person in for|.|$comma, kept in
    - in (the) icu, is (back|still|now) in (the) hospital, $keep $object for observation
    - bed|$be on the|a (cardiac|stroke|medical|surgical) ward
    - $keep $object|$person in (the) hospital, staying in (the) hospital
    - moved ($object) (up) to (the|a) ward|icu, found|got $object a bed
    - been in (the) hospital since
  hospital_discharge:
    - discharged, home|back|released|out from|of (the) hospital|rehab|ward, hospital discharge
    - hospital sent|let|released $object, left (the) hospital
    - come|came|got|sent|is home ... from (the) hospital|rehab
    - brought $object|$person home from (the) hospital
    - let|letting|sent|sending $object|$person (come|go) home
    - home ... after ... in|on the hospital|ward, released $object|$person
    - $pronoun|$person was|got released
  home_hazard:
    - left|leaving ... stove|oven|gas|burner|hob|cooker|iron|tap|taps|faucet|heater|candle|kettle
    - left ... water|bath running, stove|oven|gas|burner|hob|cooker (was|is) (left|still) on, hazard
    - smoke|fire|monoxide|co alarm|detector, gas leak, smell* (of|like) gas|smoke, caught (on) fire
    - house|kitchen|pan|stove|oven|towel ... on fire, flooded
    - loose|broken|wobbly rug|rugs|carpet|step|railing|handrail|banister|wires|floorboard, hazards
    - left ... door unlocked|open, burned|burnt|melted|scorched the|a pot|pan|kettle|saucepan
    - a fire, metal|foil|fork in the microwave, steps|path|driveway|walkway|floor + icy|slippery
    - broken glass, smoke*|cigarette ... with|near|on ... oxygen, cord|cords ... across
    - full of smoke, boiled dry
    - heat|heating|furnace|boiler|power (is|was|went|has) (gone) out|off|broken|broke
    - no heat|heating, rug|mat|carpet ... sliding|slides|slipping|curling|curled|bunched|loose
    - door ... wide open all, door was (left) unlocked
    - heater|candle ... next|near|close ... curtains|bed|blanket|papers
    - stair|hall|porch|landing light|bulb ... out|blown|gone, water (all) on|over the floor
    - rail|railing|handrail|banister|bar ... loose|wobbly, frayed|exposed cord|wire|wires
    - pot|pan|kettle ... burning|burnt|smoking|scorched, smoking in bed, mold|mould on|in
    - left ... door (wide) open
    - rail|railing|handrail|banister|bar ... pulling|coming|came|pulled out|off|away, clutter*
    - ice on the steps|path|driveway|porch|walk, expired|moldy|mouldy|spoiled|rotten food|milk|meat
    - forgot ... stove|oven|burner|gas|tap|iron, tub|bath|sink|toilet overflow*
    - space heater ... on|near, trip hazard, $medication ... all over the $floor
    - left a|the pan|pot|saucepan|toaster|grill|fire on, filled ... with smoke
    - turned the heat|heating off
  equipment_failure:
    - $equipment ...
      broke|broken|died|dead|failed|malfunction*|leaking|cracked|snapped|jammed|faulty|quit
    - $equipment ... not
      work|working|charge|charging|turn|lock|locking|inflate|inflating|draining|start
    - $equipment ... stopped|stuck|errors (working), broken|faulty|dead $equipment
    - $equipment ... packed|conked|gave up|out, wheel ... came|fell|coming off|loose
    - tank|cylinder|oxygen ... empty, oxygen ran out, out of oxygen
    - catheter|foley|tube|tubing ... blocked|clogged|kinked|dislodged
    - $equipment ... error|alarming|beeping, catheter|foley|tube|sensor came|fell|pulled out|off
    - $equipment ... <flaring>, oxygen|battery|batteries ... died|dead|flat|failed
    - $equipment ... kaput|busted|bust|fritz|blink
    - bed|lift|hoist|recliner ... not go|move|raise|lower (up|down)
    - tank|cylinder ran|run|running out, $equipment ... shut*|cut* off|out
    - $equipment ... not (turn|switch|come) on, $equipment ... flat|deflated|wobbly|bent|crack|split
    - $equipment ... not hold|holding, $equipment ... carked
    - $equipment ... not turn*|read*|power*|roll*|fold*|go*
    - $equipment ... $keep stopping|cutting|sticking|slipping
    - $equipment ... came|fell|falling apart, $equipment ... hole|puncture|torn|ripped|loose

severe:
  seizure:
    - seizure|seizing|fitting|convulsing ... over|than $number minute|min, status epilepticus
    - is|been|was fitting ... over|than $number minute|min
  burn:
    - $body ... badly|severely burned|burnt|scalded, badly|severely burned|burnt|scalded ... $body
    - third degrees burn|burns, $clothes|hair|sleeve caught (on) fire
  unresponsive:
    - unresponsive, nonresponsive, non|not responsive, unconscious, not conscious, unrousable
    - unarousable, not respond|responding, not wake|waking|rouse|awaken
    - not get $object|$person to wake|respond, not be woken|roused|awakened
    - not come|coming round|around|to ., comatose, lifeless, obtunded
    - no response to|when|from her|him|voice|pain|touch|i, $hardly responsive|conscious|responding
  respiratory_arrest:
    - not|stopped|stops|quit breathing, no longer breathing, respiratory|cardiac arrest, apneic
    - breathing (has) stopped, not think $pronoun is breathing, not see|feel|hear $object breathing
    - chest is not moving|rising, not tell if $pronoun is breathing
  choking:
    - $pronoun|$person (is) (still) choking, choking (right) now
    - stuck|lodged in $possessive airway|windpipe, $pronoun|$person started choking and
    - choking and (can) not|turning|going
    - has|got ... piece|chunk|lump|bone|something ... stuck|lodged in $possessive throat

ignored:
  other_meanings:
    - this|last|next fall, fall risk|precautions|prevention|alarm|mat|detector|weather|colors|leaves
    - fell|fall|falls|falling|fallen apart|behind|through|for|silent|short|ill|quiet
    - fell|falling in love, fall|falls|falling|fallen (back) asleep, fell back asleep
    - patch|bandage|dressing|sensor|bag|catheter|tube|cannula|aid|dentures|glasses|pill|tablet (has)
      fell|fallen off|out
    - fell|falling out with, falls clinic|team
    - $vital|snow|rain|night|prices|it|picture|phone|cup|glass|tree (has|is)
      fell|falling|fallen|falls
    - choked up, choked|choking back, choking hazard|risk, hit the nail
    - head out|home|off|over|to|back, passed|passing out candy|the|cards|cookies
    - passed out on the couch|sofa, collapsed into|onto $seat, admitted that|she|he|it
    - admitted to me|being|feeling|having|not, burned|burnt out, stumbled on|across
    - had|having a fit when|about|over|because|of
    - not respond|responding to ... texts|calls|treatment|email
    - not wake (up) until|till|once|during|at|all, not (want) to wake, as prescribed
    - banging my head, not respond|responding to ... $medication, tripped the|a breaker|alarm
    - extra strength, unresponsive to my|our|the|treatment|$medication
    - killing myself trying|to|over|with|laughing
    - since|from the|her|his|that (last|big) fall|seizure|admission|injury|fracture
    - last fall|seizure, do|did not (want) (to) wake $object|$person
    - passed|passing out flyers|food|gifts|presents|treats, not respond|responding well
    - not wake $object|$person for, fall decorations|season|festival|foliage|semester
    - close call with, fall score|scale|assessment|protocol, seizure precautions|pads|disorder
    - aspiration precautions, wandered|ran|walked off to bed|the|her|his
    - got lost in $possessive|a|the book|thoughts|music|story|show
    - not respond|responding to ... text|call|message|messages|letter, not breathing through
    - not wake (up) for, overdose* on chocolate|sugar|candy|cake|cookies|tv|coffee
    - $equipment|$seat|ceiling|shelf|roof|table|fence|lung|vein|plan|plans (has|just) collapsed
    - got lost ... $toilet|bedroom|kitchen|house|hall|hallway|conversation
    - falls on a $weekday|weekend, knows|knew|aware (that) $pronoun is in (the) hospital
    - since|after|with|on|despite the extra $medication, but admitted to
    - no (new) change|changes to|in, nearly|almost forgot|missed|skipped
