topic:
  bathing:
    - shower*, bath, baths, bathe*, wash, washed (up), washing, sponge|bed|strip bath|wash, tub
  dressing:
    - dress*, undress*, $clothes on|off, put* on ... $clothes, with|do|did $possessive $clothes
    - button*, change* (into) $possessive $clothes, into $possessive $clothes
  toileting:
    - toilet*, $toilet, wiping, peri care, went|go|goes|got|get|gets (out) to (the) $toilet
    - used|use|uses|using the $toilet, wipe $object|$reflexive
  transferring:
    - transfer*, xfer*, txfr, pivot*, sit to stand, $get ($object) up, stand* up, stood up, to stand
    - out|off|into|from|onto (of) (the|$possessive) $seat, $seat to (the) $seat|commode, hoyer
    - hoist*, $get ($object) up out|off|from (of) (the|$possessive) $seat, oob, help* $object up
    - $get $object into|in|out (of) the $seat, $get $object on|onto|off the $toilet
  eating:
    - feed*, fed, eat, eats, eating, ate, meals, cut* up $possessive food
  grooming:
    - groom*, shave*, brush*|comb*|clean*|did|do ($possessive) (own) teeth|hair|dentures, hygiene
    - makeup, oral|mouth|denture|nail|hair care, teeth|hair brushed|combed|brushing
    - with $possessive teeth|hair, wash* $possessive (own) face
    - trim*|cut|clip* $possessive nails|toenails
  ambulation:
    - walk*, ambulate*, ambulation, ambulatory, amb, mobility, mobilize*, mobilise*
    - $get around|about, walk*|ambulate* ... to (the) $toilet, gait, moving around
    - use* a|$possessive|the walker|cane|rollator|frame|stick
  bed_mobility:
    - bed mobility, reposition*
    - turn*|roll*|move*|scoot*|sit*|boosted ($object|$reflexive) (over|up) in bed
    - roll*|turn* ($object|$reflexive) over, turn* ($object) every|q, to turn $object
  stairs:
    - stairs, stair, staircase, upstairs, downstairs, the|front|porch|back steps, flight of
  walking_exercise:
    - walk*, ambulate*, amb
  time_outdoors:
    - outside, outdoors, garden, yard, backyard, porch, patio, deck, balcony
  sleep:
    - sleep*, slept, asleep, shut eye, slept ($degree) $poorly|fitfully, $hardly slept
    - $poorly|broken|restless sleep|night, not sleep well|much
  nap:
    - rest*, lay|lie|laid down, fell asleep, dropped|nodded|drifted off
  hobby:
    - read, reading, tv, telly, television, cards
  social_visit:
    - chat*, talked, call, stayed
  therapy_session:
    - pt, ot

statement:
  bathing:
    - showered, bathed
    - had|took|gave|given|got|did ($object|$person) a|her|his (quick|nice) shower|bath
    - shower|bath done|given|completed
    - had|took|gave|given|got|did ($object|$person) a|her|his (quick|nice|good|full)
      sponge|bed|strip bath|wash
    - had|gave ($object|$person) a (quick|good) wash
    - got $object|$person in|into the shower|bath|tub, shower|bath ✓|✔|✅|👍
    - got $object|$person (all) cleaned|washed (up)
  walking_exercise:
    - a|her|his|our|daily (short|long|little|nice|good|slow|quick|brisk|$day_part|usual) walk|stroll
    - walked ...
      block|park|mailbox|garden|neighborhood|street|mall|dog|mile|miles|laps|corner|driveway
    - walked ... blocks|shop|shops|river|lake|beach|outside|yard|road|km, strolled, went walking
    - hike*, $number minute|min|hour|mile walk|stroll, $number walks|laps, treadmill, we walked
    - got $possessive steps in, took|had a turn|wander|potter|lap around|round
    - $possessive constitutional, walked $number steps
    - walked up and down the hall|hallway|corridor|drive, walk|walked with me|us to|around
    - did|done a|$number lap|laps|loop|circuit
  exercise:
    - exercise*, workout, work* out, stretches, stretching, yoga, tai chi, pilates, aerobics, swam
    - gym, went swimming, a swim, stationary|exercise|recumbent bike, pedaled, pedalled, pedaling
    - pedalling, range of motion, rom, leg lifts|raises, resistance band|bands, calisthenics, zumba
    - boxing, cycled, silver sneakers, minute|min on the|$possessive bike|elliptical|rower|pedals
    - rode $possessive|the bike, fitness|balance class, squats, dumbbells
    - lift*|did|with|hand|light|ankle|used weights
    - minute|min on the|$possessive pedal|pedaler|stepper|cycle|nustep|cubii
  therapy_session:
    - therapy, physio, physiotherapy, physiotherapist, therapist, rehab, slp, counseling
    - counselling, pt|ot session|came|visit|visited|appointment|today|eval|worked
    - had|did|to|with pt|ot for|today|this, had|did pt|ot, pt /|and ot, pt|ot was here
    - therapy|physio appointment|visit|exercises, lsvt
    - therapist|physio|pt|ot came|stopped by|over|round
    - pt|ot this|at|yesterday|went|said $day_part|$number|well|.|$comma, speech (and) language
    - pt|ot had $object, session with ($possessive|the) pt|ot, worked with pt|ot
    - speech|physio|exercise|pt|ot lady|guy|man|woman|girl|pathologist (came|was|visited)
      (by|for|here|over)
  social_visit:
    - visited, visitors, a visitor, had company, a (nice|lovely|good|long|short) visit
    - visit from|with, $relative|$acquaintance|pastor ... came|visiting|visit|called|phoned|rang
    - facetime*, skype*, zoomed, came|stopped|dropped|popped|come|swung by|over
    - dropped|popped round, came|come to visit|see, video|zoom|phone call
    - talked|chatted|spoke|chat|time|coffee|lunch with|to ...
      $relative|friend|friends|neighbor|neighbors
    - on the phone with|to ... $relative|friend|friends, $relative|friend|friends was|were here|over
    - had ... $relative|friend|friends over|round, socialize*, socialise*
    - went|been|was to|at ... party, coffee morning
    - call|chat|catch|natter|visit (up) with ... $relative|friend|friends|neighbor
    - $relative|$acquaintance popped|dropped|looked|stopped in
    - came|come (round|around) for tea|coffee|lunch|dinner|a
    - saw the|$possessive $relative|friend|friends, $relative|$acquaintance|they came round
    - $pronoun|$person called|phoned|rang $possessive $relative|friend, had guests|people
    - $relative|friend|friends spent|stayed, zoom|skype with
    - $relative|$acquaintance ... brought|took $object|$person|over|by
    - $relative|$acquaintance ... sat with, caught up with
    - a (nice|good|long|lovely) chat|natter|talk with
    - $relative|$acquaintance is|are here|over|visiting, company over|today
  outing:
    - outing, excursion, day|road|field trip, went|go|out|took|been ... shopping
    - a (nice|long) drive|ride
    - went|took|drove|trip|been|out ...
      store|shops|mall|market|supermarket|restaurant|cafe|library|park
    - went|took|drove|trip|been|out ...
      museum|movies|cinema|beach|salon|hairdresser|barber|pub|diner|zoo
    - went|took|drove|trip|been|attended|at ... senior|day|garden|community
      center|centre|program|club
    - went|took|been ($object|$person) out to|for $meal|coffee|icecream|tea, ran errands, ate out
    - went|took|drove|trip ... costco|walmart|target|tesco|town|theater|theatre
    - out of the house for, we went out, went|took ($object|$person) out to|for, we went|drove to
    - day|senior center|centre|program|club today|this|yesterday, adult day
    - got|had $possessive hair|nails done|cut|set, picnic
    - took|drove $object|$person to the garden center|centre, we drove out|around|up|down
    - we went for a coffee|meal|spin, took $object|$person to get|see|buy|visit
  time_outdoors:
    - sat|sit|sitting|time|spent|was|were|got|went|took|minute|hour ... outside|outdoors, fresh air
    - sat|sit|sitting|time|spent|out|minute|hour ... in|on the (back|front)
      garden|yard|porch|patio|deck
    - sat|sit|sitting|time|out|minute|hour ... in|on the
      sun|sunshine|balcony|backyard|veranda|terrace
    - some sun|sunshine
    - wheeled|pushed|took $object (out) around|round|into|to the yard|garden|block|grounds
    - out back|front for
  hobby:
    - puzzle, puzzles, jigsaw, crossword, crosswords, sudoku, word search|searches, wordle, bingo
    - knit*, crochet*, sew*, quilt*, embroidery, painted, painting, coloring, colouring, drawing
    - craft, crafts, gardening, gardened, baked|baking cookies|bread|a|together|with
    - did some baking, woodworking
    - play*|game ... cards|bridge|rummy|cribbage|solitaire|game|games|poker|uno, scrabble, dominoes
    - chess, checkers, mahjong, read|reading ... book|paper|newspaper|magazine|novel
    - photo album|albums, scrapbook*, birdwatching, hobby, hobbies, potter* in|about|around, planted
    - repotted, trivia, model train|trains|plane|planes|ship|railway
    - watered|watering|tended|pruned|weeded|deadheaded ... plants|roses|garden|tomatoes|flowers
    - $pronoun|we|and baked, tinker*, watched|watching|fed|feeding the birds|ducks
    - stamp|coin collection, solitaire, audiobook, flower arranging, pottery, whittling
    - watercolor|watercolors|watercolour, art class, went fishing|golfing|bowling
    - did some reading|weeding, work* on $possessive model|stamps|memoir|garden|scrapbook
    - look* at|through (old) photos|pictures|albums
    - play* ... dominos|yahtzee|monopoly|canasta|euchre|pinochle|backgammon|pool|darts|bowls|golf
    - read to $object, help* (me) bake|cook, arranged flowers
    - spent|busy|working ... in $possessive|the shed|workshop|studio
  music:
    - music, sang, sing, sings, singing, singalong, songs, choir, piano, guitar, karaoke, concert
    - hymns, listen*|play* ... records|radio|sinatra|elvis|jazz|opera|oldies|playlist|tunes, dance*
    - humming, listened|listening to
    - put (on) $possessive|some|the records|record|radio|cd|cds|oldies, ukulele, harmonica
    - played the organ|keyboard|violin
  spiritual_activity:
    - church, to|attended|watched|sunday|at mass, synagogue, mosque, to (the) temple, chapel, shul
    - pray*, prayer, prayers, rosary, communion, bible, scripture, quran, torah, devotional
    - devotions, worship, meditate*, meditation, chaplain
    - priest|rabbi|imam|vicar|minister ... came|visited, puja
    - watch*|attend*|stream* (the|a) (sunday|church) service|sermon, went to (the) (sunday) service
    - gurdwara, mandir, namaz, last rites, anointing
  nap:
    - nap*, snooze*, dozed (off), doze, catnap, siesta, kip, a lie down, dozing, $number winks
    - slept|sleep|asleep ... afternoon, slept|asleep ... after lunch
    - fell asleep in|on ... chair|armchair|recliner|couch|sofa|settee|front
    - conked|zonked|crashed|sacked|passed out on|in the|$possessive couch|sofa|chair|recliner
    - rested|resting $possessive eyes
    - slept|asleep ... in|on the|$possessive chair|recliner|couch|sofa for
    - had a (little|short|wee) sleep|rest, nodded|dropped off for
  sleep:
    - slept|sleeping|sleeps ($degree)
      well|great|fine|ok|soundly|good|better|through|straight|peacefully
    - slept like, slept all|the (whole) night, good|great|decent|solid|restful (night) (of) sleep
    - slept right through, got|had (about|only|maybe|around) $number hour last night
    - got a solid|good|full $number hour, had a good|great|quiet|restful|peaceful|settled night
    - out like a light, slept in|late
    - got (about|only|maybe|around) $number hour $sentence_end|$comma
    - good|great|decent|solid night $comma|! (about) $number hour
  medical_appointment:
    - appointment, checkup, check up, follow up, telehealth, consultation, dialysis, bloodwork
    - labs drawn
    - saw|seen|see|seeing|visited (by) (the|her|his|a) (new|eye|heart|foot|kidney|family) $clinician
    - went|took|been|drove|back ... to|from|at (the|her|his) (eye|heart|foot|memory)
      $clinician|clinic|lab
    - $clinician came|visited|visit|stopped|dropped|popped|examined (by|in|over|round)
    - blood test|draw|work, $clinician was here|in
    - had|for (a|an|her|his) chemo|radiation|infusion|scan|mri|ct|ultrasound|echo, blood drawn|taken
    - bloods taken|done, had|got (a|her|his) flu|covid shot|jab|vaccine|booster
    - $clinician saw|examined|checked|assessed|reviewed|seen $object|$person
    - $clinician|chemo|radiation|infusion|clinic today|yesterday
    - $clinician|chemo|radiation this morning|afternoon
    - video|phone visit|call|consult with ... $clinician
    - visit with|from|to (the|her|his) $clinician, had ... x ray|rays
    - $clinician (just) came|stopped|dropped|popped by|over|round|in
    - district|hospice|health nurse in, eye|hearing test|exam, did|took|got ... x ray|rays, xray
    - did|ran an|a ekg|ecg|scan|mri|ct|ultrasound|echo
    - the $clinician trimmed|cleaned|pulled|removed|drained|listened|looked|adjusted|did|took
  dressing:
    - up and dressed, got dressed

ignored:
  other_meanings:
    - dressing change|changed|changes|gown|intact|applied, changed the|her|his dressing
    - salad dressing, wound|new|clean|foam dressing, baby shower, shower chair|curtain|head
    - walk in clinic|shower, a walk in the park compared, music to my ears
    - it|that|things (all) worked out, sleep apnea
    - $purpose medication|pill|pills|tablet|tablets|patch|relief|reliever|killer|killers
    - stool softener, i pray*, washed the|her dishes|sheets|clothes, washing machine, oxygen therapy
    - listened|listening to me|us|my|reason
    - listened|listening to ... chest|lungs|heart|news|audiobook, came over all
    - went|drove (out) to (the) $toilet|bed|sleep|kitchen|hospital|bedroom, takes ~ $medication
    - skip*|missed|$refuse|cancel*|instead ~
      walk|nap|exercise|exercises|appointment|therapy|physio|church|bingo|dialysis|outing
    - gait belt, leg|foot|heel|arm dressing, too tired|cold|wet|icy|hot for a|her|his walk
    - dropped|came by $number, cleaned|cleansed and|+ dressed
    - the|a $tradesperson came|stopped|dropped|called|phoned|rang|visited
    - hair|nail|vet|bank|lawyer|tax appointment, blood work|test came|results|result
    - bloodwork came|results, full|limited|normal|decreased|reduced|good|impaired range of motion
    - range of motion is|was|intact|limited|full, rom is|was|intact|limited|full|wnl
    - full|limited|decreased rom, try* to get up|out
    - my (own) $clinician|therapist|appointment|checkup
    - praying|prayers for you|her|him|$person|everyone|all, $give the|my $pet
