statement:
  fatigue:
    - tired, tiredness, tires, tiring easily, fatigue*, exhausted, exhaustion, weary, drained
    - sluggish, worn|wiped|tuckered|pooped|washed|tired|zonked out, shattered, knackered, bushed
    - run down, no|low|little|less energy, lack*|out (of|in) energy, energy ... low|gone|down|poor
    - not have|got (any|much|the) energy, out of steam|gas, done in, no get up and go, listless
    - wiped, wore|wears $object out, is|was|seems (totally|completely|just) beat|spent|dragging
    - no stamina, running on empty|fumes, dead on $possessive feet
    - no|lost|lacks|little ($possessive) oomph|pep|zip|spark|vim, no go in, zapped, sapped, flagging
    - frazzle, is|was|just|so|totally (just|so|totally) pooped
    - just|really|been dragging (today|all), dragging $reflexive, done for by
    - nothing (left) in the tank, energy ... toilet|floor|nil|lacking|shot, stuffed|buggered after
    - like a (wet) rag|dishrag|noodle, hit a|the wall by|at|around, took (it) (all) out of $object
    - batteries ... flat, everything is (such) an effort, $hardly get off the couch|sofa
    - bone|dog tired, tuckered, too tired for a|her|his walk, wearing $object out
    - is|was (absolutely|totally) buggered|whacked, wore out, wrecked
    - is|was (absolutely|totally) stuffed|banjaxed|jiggered $sentence_end|$comma|today|and
    - give out and, $unable (to) $keep going, not (feel|feeling) up to (doing) it|much|anything
    - all in $sentence_end, yawn*, lie*|lay*|lying around all
    - on the couch|sofa all day|morning|afternoon, in bed all|most (of) (the) day
    - need* ... rest|rests|breaks ... $often, fade*|wilt* by|after|around, dead tired|beat
    - whacked $sentence_end|$comma|today, not much energy|stamina
    - energy ... zilch|none|dropped|worse|flat, no strength to
    - wears|wearing out easily|quickly|fast, $be|$feel very|so|too tire, no energy or appetite
    - no appetite or energy
  weakness:
    - weak, weaker, weakness, feeble, frail, frailer, no|little|less strength, asthenia, floppy
    - lost|losing|lacks ($possessive) strength, not have|got (any|much|the) strength, deconditioned
    - legs|knees ... jelly|jello|rubber|rubbery|noodles, $hardly stand, not hold $reflexive up
    - not|$hardly lift|hold (up) a|$possessive spoon|fork|cup|head|arms
    - legs ... not hold|carry|support, no power in, strength ... gone|going|failing|poor|decreased
    - like a rag doll, legs ... lead, $leg|$arm|limbs|body $link ($link) heavy
    - $unable (to) push|pull|lift $reflexive up
    - $unable (to) open|grip|lift|squeeze a|the|$possessive jar|bottle|lid|kettle|cup|mug|glass
    - $unable (to) lift $possessive feet|legs, grip ... gone|poor|worse
    - $keep dropping things|everything, $unable (to) bear|support|hold ($possessive) weight
    - $unable (to) stand|standing (up) for, legs ... $keep giving, limp as
    - strength ... fading|less|down|worse, not (as) strong (as)
    - $unable (to) hold|lift (up) a|the|$possessive brush|hairbrush|toothbrush|book|phone|kettle
    - off $possessive legs
  fever:
    - fever, fevers, feverish, febrile, pyrexia, pyrexial, burning up, hot|warm to (the) touch
    - running|has|had|got|spiked|spiking a (slight|high|bit) (of) (a) temperature, high temperature
    - forehead ... hot|warm|burning, feels|felt ($degree) hot|warm, raised|elevated temperature
    - running|runs (a) ($degree) hot|warm, $pronoun is|was boiling|roasting|scorching
    - like a|an furnace|oven|radiator, low grade temperature, warm|hot forehead, fry an egg
    - with a temperature .|$comma|and, $named_medication for (the|her|his) fever
    - cheeks|face|skin|body|head $link hot, temperature ... spike*|elevated|raised
    - temperature is|was|went (back) up $sentence_end|$comma|again|and|today|tonight, hot all over
    - radiating heat, $pronoun is|was hot $sentence_end|$comma|and
    - hot as a|an stove|oven|furnace|poker|firecracker
  chills:
    - chills, shiver*, shivery, rigor, rigors, rigours, teeth ... chattering, not get|stay|keep warm
    - chilled, goosebumps, hot and cold, shaking with (the) cold
    - $feel ($degree) cold|chilly|freezing, freezing cold, shaking with|and chills|rigors
    - shaking chills, cold|frozen|chilled to the bone
    - $pronoun is|was (always|so|just) freezing|frozen|cold, not warm up, $be still cold|freezing
    - complain* of|about (being|the) cold, $say $pronoun is|was cold|freezing
    - cold ... under ... blanket|blankets, bundled up ... cold|freezing, a chill, the shivers
  sweating:
    - sweat*, sweaty, clammy, diaphoretic, diaphoresis, perspire*, perspiration, hot flash*|flush*
    - soaked|drenched|wet|dripping ... with|in sweat
    - soaked (through) $possessive $underwear with|in sweat, $pronoun $be drenched|dripping
    - woke (up) drenched|dripping, skin|forehead|brow $link damp|moist|wet
  drowsiness:
    - drowsy, drowsier, drowsiness, sleepy, sleepier, sleepiness, groggy, lethargic, lethargy, dozy
    - somnolent, somnolence, dopey, sedated, nodding|drifting|dropping off, zombie, half asleep
    - $keep falling asleep, $keep dozing (off), not|$hardly|$trouble (to) stay|staying awake
    - not|$hardly|$trouble (to) $keep $possessive eyes open
    - not|$hardly|$trouble (to) $keep $object awake
    - sleeping|slept|asleep|sleeps (nearly|almost) all day, sleeping|sleeps (a) (lot|much|way) more
    - sleeping|slept|asleep most of the day, sleeping a lot, in and out of sleep
    - $keep conking|zonking|dropping|drifting out|off
    - dozing|sleeping|dozed|slept (on) and off|on all, slept|sleeping the (whole) day away
    - $trouble (to) $keep awake, fell|falling|falls asleep mid|while|during
    - eyes|eyelids ... heavy|closing, drugged|doped (up), all $pronoun does|did is|was sleep, zonked
    - only|just want* to sleep, sleeping|sleeps all the time, fell|falling|falls asleep at the table
    - want* to sleep all (the) time|day
    - nodded|drifted|dozed|dropped off $number|several|again|twice|mid|during|while
    - nods|drifts|dozes off, $trouble (to) wake|waking|rouse|rousing, slow to wake|rouse
    - forever|ages to wake, $hardly (been) awake, only awake for, heavy eyed
    - sleep*|slept ... $often|excessively, falls asleep ... minute|soon, out for the count
    - knock* $object out, fell|falling|falls asleep in the middle
    - $unable (to) $keep $possessive head up
    - slept (through) the whole|entire visit|day|morning|afternoon
    - job|effort|battle to keep $object awake
  malaise:
    - unwell, malaise, under the weather, out of sorts, off color, peaky, is|bit|very|been poorly
    - not (been) $feel|look|looking (very|too|so|that|at) (all) well|good|great|right|hot, flu like
    - $feel|seems|seemed (a) ($degree)
      off|ill|rough|lousy|rotten|crummy|crappy|awful|terrible|poorly
    - $feel (a) ($degree) blah|yucky|grotty|crook|rubbish|bad|horrible|dreadful|funny|icky, sickly
    - $feel like crap|death|garbage|rubbish
    - not (been|feeling|seem|quite|really) (like) herself|himself, coming down with something
    - just (a) (bit|little) off, not (feeling|quite) $number % today|yet, run over by a truck|bus
    - hit by a truck|bus|train
    - $pronoun|$person is (a) ($degree) sick|ill|crook|off today|.|$comma|and|this|again
    - not feeling so|too hot, not (quite) right today|in, below par, not up to par|much|snuff
    - $feel (a) ($degree) yuck|meh|ropey|seedy
    - $pronoun|$person (is|has) been (a) ($degree) off|ill|crook
      $sentence_end|$comma|since|today|all|lately|and
    - puny, crook as, not $possessive (usual|normal|old) self
    - $pronoun|$person $link ($link) (a) off $sentence_end|$comma|today|and|all|this
    - not doing (so|too) well|good|great|hot, a|another bad|rough|off|poor day, $feel worse
    - $come down with, $feel ill|unwell, $pronoun|$person is|was not (very) well
    - fighting (off) something, going downhill, gone downhill, taken a turn
    - not too clever|flash|crash, looks|looked (a) ill|rough|awful|terrible|dreadful|sick
  pallor:
    - pale, paler, pallor, pallid, pasty, ashen, ashy, washed out looking, white as a sheet|ghost
    - $link (a) ($degree) gray, gray in the face, went|gone|turned ($degree) white, sallow, gray and
    - no color in, color ... drained, lost (all) $possessive color, and gray, like a ghost, waxy
    - color ... off|bad|poor|terrible|awful, looks|looked|looking (a) ($degree) washed out
    - drained of (all) color, looks|looked ($degree) white|peaked, white as chalk|paper|snow
    - like $pronoun ... seen a ghost, no color, deathly|ghostly white, $lose ($possessive) color
    - face|skin|cheeks|complexion $link white|chalky|colorless, looks|looked|looking drawn
    - peely wally
  weight_loss:
    - lost|losing|lose|loses|dropped|dropping|shed|shedding ... weight, weight loss, thinner, gaunt
    - lost|dropped|down|shed (about|another|by|almost|nearly|over) $number|a lb|kg|stone
    - wasting away, skin and bone|bones, cachectic, emaciated, $number lb|kg lighter|down|loss
    - $clothes ... hanging|falling|hang off, $clothes|rings|belt ... loose|looser|baggy, skinnier
    - weight (is|has|keeps) (been) dropping|falling
    - getting|gotten|got|looks|looking|become|so|very|painfully ($degree) thin|skinny|bony
    - fading|wasted away, hole|notch ... belt, belt ... notch|notches|hole|holes
    - $clothes ... swim*|hang|hanging on, swimming in ... $clothes, $clothes ... too big
    - dropped|down a|$number (dress) size|sizes, weight (is|was|went) down, nothing of $object
    - ring|rings|watch ... slide*|slip*|fall*|slid|fell off, face|cheeks ... hollow|thin|drawn
    - see|feel|count $possessive ribs|bones|spine, $clothes|dentures ... too loose|large
    - weight ... dropping|slipping|falling off, shrinking, underweight
  weight_gain:
    - gain* ... weight, weight gain, put|putting|puts on ... weight, $number lb|kg heavier|up|gain
    - gain*|up|jumped (about|another|by|almost|nearly|over) $number|a lb|kg|stone
    - put on (about|another|almost|nearly|over) $number|a lb|kg|stone, gained a few|couple
    - weight (is|has|keeps) (been) creeping|climbing|going up, pack*|pile* on (the) lb|weight|kg
    - weight (is|was|has) (gone|went|shot|crept) up, heavier than, $number lb|kg more than
    - weight ... jump*|rising|increase*, filling out, $get heavier
    - clothes|pants|trousers|waistband ... tighter|snug
  insomnia:
    - insomnia, sleepless, not (get|go|fall|getting) (back) (to) sleep|asleep, not sleeping|slept
    - $trouble (to) (getting|falling|staying|going) (back) (to) sleep|sleeping|asleep
    - not stay asleep, $hardly (got|had) (any) slept|sleep|sleeping
    - slept|sleeping|sleeps ($degree) $poorly|fitfully
    - $poorly|broken|no|little|restless|disturbed|fitful|interrupted sleep, toss* and turn*
    - up|awake (nearly|almost) all|half|most|much (of) (the) night, $poorly|restless|broken night
    - not (get|getting) much|any sleep, wide awake at|since|until|from, awake since|until|till|from
    - $keep waking
    - woke|waking|wakes|awake|up (up) ... $number|several|multiple|many times|x ... night
    - woke|waking|wakes (up) $number|several|multiple|many times|x, woke|waking (up) every
    - lay awake, up and down all night, sleep was|is ($degree) $poorly|broken, awake for hour
    - up since|until $number, not drop|nod|drift off
    - woke|waking (up) (a) lot|lots|constantly|often|repeatedly|frequently, up every hour
    - never|not|$hardly close*|shut $possessive eyes, never (really) slept|settled, not (get) a wink
    - awake ... night, was up at $number|$clock (am) and|$comma (again|at) $number|$clock
    - up $number|several times|x (last) night|overnight, watching the clock, counting sheep
    - up (and) (about) in|during the night, slept very little, not settle ... night
    - never went|got back to sleep, up until|till $number am, waking (up) (too) early
    - not sleep a wink, not think $pronoun slept, dreadful|shocking|rotten|wakeful night
    - not sleep well|much, never|not $go|$get back (off) down|off|to ... night|sleep|bed
    - awake|up from $number|$clock (am) to|until|till|-, awake|up at $number|$clock am
    - up (and) down ... night|overnight, up ... $often ... night, awake ... $often
    - not $get (much|any|enough) rest|sleep, sleep ... not good|great, no rest
    - kept|keeping|keeps $object awake|up, kept|keeping me|us up|awake, slept on and off
    - slept off and on, up at all hour, sleep $trouble, restless all|last|overnight night
    - short night, $be up (at) (least|about|like) $number|several|multiple times
    - night was (a) $poorly|disaster|nightmare|long
    - not slept|sleeping|sleep well|good|great|properly|right|much|through|soundly
  nightmares:
    - nightmares, had|having|has|from|another (a) (bad|terrible) nightmare, night terror|terrors
    - bad|terrible|awful|horrible|scary|vivid|frightening|disturbing|nasty dream|dreams
    - act* out ($possessive) dreams, scream*|shout*|yell*|thrash* (out) in $possessive sleep
    - woke|wakes|waking (up) screaming|terrified|shouting
    - dream|dreams|dreaming ... chased|scared|frightened|terrifying
    - fight*|punch*|kick*|cry*|call* ... in $possessive sleep
    - dreams|dream ... bad|awful|upsetting|scary|horrible, a nightmare about|last|again
  restless_legs:
    - restless|jumpy|twitchy|fidgety leg|legs, legs ... restless|jumpy|jumping|twitchy|crawling, rls
    - not $keep $possessive legs still, legs ... not stay|keep|stop|settle, creepy crawly ... legs
    - kick*|jiggle*|thrash* $possessive legs, legs ... kicking|crawly|fidgety|jiggling|antsy
    - has|had to keep moving ... legs, legs ... not stay|keep|lie still
    - urge|need* to move $possessive legs, ants|bugs|crawling ... in $possessive legs

  # A health statement that has no item of its own.
  other:
    - infection, infected, uti, pneumonia, covid, flu, bronchitis, cellulitis, sepsis, septic, virus
    - lump, lumps, abscess, boil on, cyst, stye, conjunctivitis, pink eye, hernia, hemorrhoids
    - piles, pus, anemia, anemic, blood clot, dvt, gassy, flatulence, belching, burping, apnea
    - has|have|had|got|caught|getting|with a|some (bad|terrible|nasty|stomach|head|chest) cold|bug
    - bp|sugar|glucose|oxygen|sats|pulse|hr ($link) ($link) (a) ($degree) high|low|elevated
    - $body|mole|stoma|breathing $link (a) ($degree) funny|odd|strange|weird|different|wrong|worse
    - something wrong with $possessive, eye|eyes + watery|crusty|goopy|weepy|bloodshot|gunky|red
    - tested positive, ingrown, crackles, rhonchi, hypoglycemia, hypoglycemic, hypotensive
    - had a hypo, discharge|drainage from, mottled, mottling, having|had a (mini) stroke|tia
    - a heart attack, $body|voice|breathing|$urine|stool feels|felt|looks|looked|sounds|smells like
    - $possessive ($side) $body keeps|keep, complain*|complains of
    - $trouble with $possessive ($side) $body|back|bladder|bowels
    - $possessive ($side) $body would not, complain* about $possessive ($side) $body
    - something (is) (going) on|in|with $possessive ($side) $body, limping, a limp
    - waterworks|bladder|bowels ... $nagging
    - growth|mass|bump|spot|mark|patch|mole|knot|bulge on|in|under|behind $possessive ($side)
      $body|back
    - grind* $possessive teeth, smell|odor (coming) from
    - lungs ... wet|crackly|junky|diminished|coarse, $leg ... weeping|leaking|oozing|seeping
    - bad breath, gas trouble|problem, $be|have|has|lot (of) gas|wind $sentence_end|$comma|and|today
    - rales, fungus, fungal, prolapse, tooth|filling|crown ... fell|came|broke|chipped|loose
    - something (is) not right, snoring ... loud|louder|worse|new, photophobia, jvd
    - jugular venous|vein distention|distension, murmur, thready, bradycardia, hypotension, hypoxic
    - hypoxia, hyperglycemia, hyperglycemic, lymphadenopathy, exudate, exudates
    - sensitive|sensitivity to light, hypoactive|hyperactive|absent bowel sounds
    - bowel sounds ($be) hypoactive|hyperactive|absent
    - $possessive ($side) $body look|feel|sound like, $unable (to) put|bear (any) weight on
    - circulation ... poor|bad, poor circulation
    - $foot|nail|toenail|finger|mole ... black|dark|discolored|discoloured

ignored:
  figures_of_speech:
    - sick and tired, tired of, no sweat, sweat pants|shirt|suit, in $possessive sweats
    - weak tea|coffee, wound up|down, rash decision, itching to, scratch that, chilled out
    - flu shot|jab|vaccine|season, covid shot|jab|vaccine|booster|test
    - wiped $possessive|the|down|up|it|him, pale yellow|ale|blue
    - nearly|almost|about had|died a|of heart|stroke (attack), gave|give|giving me|us a heart attack
    - wound nurse|clinic, blister pack|packs, scratching $possessive|my head, flushed the|it|them
    - scraped $possessive|the plate|bowl, cabin|hay fever, catheter|line|tube|port flushed
    - skin ... warm ($comma) (and) dry, dry and intact, pink ($comma) (and) warm
    - skin ... clean and dry, hernia|fracture repair, mucous membrane|membranes
    - bug|flu|virus|cold going around|round, pulse|pulses|cough|voice|stream|signal $link weak
    - weak $comma productive|dry|thready, weak pulse|pulses|pedal|radial|stream|thready
    - flushed with|well|easily, pupil|pupils|refill|sounds|reflexes ($link) sluggish
    - sluggish pupils|cap|capillary|bowel
    - extremities|$foot|$arm|$leg|site|area|$joint ($link) warm|hot to
    - skin ($link) warm to (the) touch
