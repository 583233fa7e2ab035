statement:
  shortness_of_breath:
    - short of|on breath, breathless, breathlessness, dyspnea, dyspneic, winded, out of breath|puff
    - puffed (out), puffing, huffing, panting, $trouble (to|with) (her|his) breathe|breathing|breath
    - breathing + labored|laboured|heavy|hard|harder|heavily|fast|rapid|rapidly|shallow|ragged|worse
    - breathing ... bad|difficult|rough|off|poor, catch $possessive breath, air hunger, tachypnea
    - not catch|get $possessive breath, work|effort of breathing, tachypneic
    - not get|take a (full|deep|good) breath, resp|respiratory distress
    - breathing ... not good|great
    - not breathing (very|too|so) well|right|properly|normally|great|good, hard to breathe
    - catching|get|getting $possessive breath (back), $trouble in breathing, out of wind|air
    - short winded, stop* ... for breath|air, blowing like, breathing like ... marathon|mile|train
    - hard for $object to breathe, $trouble with $possessive breathing, breathing $trouble
    - tight breathing, puffy and breathless, $trouble for breathe|breathing
    - breathing like $pronoun ... run|ran|running, smother*
    - $unable (to) get|getting (enough|any) air|breath in, stop*|rest* ... to breathe, puffs
    - pants for, $lose $possessive breath, breath is|was short, breaths ... short|shallow|quick|fast
    - work* ... to breathe, air ... not go*|get* in, $unable (to) fill $possessive lungs, pursed lip
    - no puff|breath, breathy, breathe* ($degree) heavy|heavily|hard|fast|quickly|rapidly
    - $get puffed, run*|ran out of breath|air|puff|wind, hard time breathing
    - respirations + labored|laboured|shallow|rapid, nasal <flaring>, retractions
    - short of puff|wind|air, stop* and breathe|pant|puff
  orthopnea:
    - orthopnea, orthopnoea, pnd, not lie|lay|sleep (down) flat, extra|more|$number pillows
    - extra|another|third pillow, sleep*|slept ... propped|upright, sleep*|slept sitting up
    - breathless|breath|breathe|breathing|smothered|suffocating|drowning ... lying|laying|flat
    - short of breath ... lying|laying|flat, not|$trouble breathe|breathing ... lying|laying|flat
    - breathless|breathe|smothered|suffocating|drowning when|if|whenever ($pronoun) lie*|lay*|lying
    - short|out of breath when|if|whenever ($pronoun) lie*|lay*|lying, propped up ... to breathe
    - not|$trouble breathe|breathing when|if|whenever ($pronoun) lie*|lay*|lying
    - had|has to sleep in the|$possessive recliner|chair, woke|wakes|waking (up) gasping
    - prop* ($object) up ... to breathe|sleep, sit* (bolt) up|upright to breathe|sleep
    - not breathe in bed, can|could not breathe in bed, can|could not breathe ... lying|laying|flat
    - stack|pile|mountain of pillows
    - can|could not breathe when|if|whenever ($pronoun) (is) lie*|lay*|lying|flat
    - not (be|tolerate|stand) lying flat, worse when|if ($pronoun) (is) lie*|lay*|lying flat
    - propped (up) on ... pillows, slept|sleeping|sleeps upright, $trouble lying|laying (down) flat
    - smother*|breathless|gasp*|choke* when ($pronoun) $lie (back|down|flat)
    - $unable (to) $lie down|back|flat, only sleep*|breathe* ... sitting|upright|recliner
    - head of the bed up|raised|elevated to breathe
    - sleeping in the|$possessive recliner|chair again|because|now|lately
  cough:
    - cough*, hacking, coughing fit|fits|spell|spells, productive|prod|wet|chesty|junky|loose cough
    - barking like a seal|dog, tickle ... throat, hacked, hack .|$comma
    - cough* up ... gunk|stuff|crud|muck|goo|junk|green|yellow, chesty
    - barking $sentence_end|$comma|all|away, clear* $possessive throat
  sputum:
    - $sputum, phlegmy, expectorate*, productive|prod|wet|chesty|junky|loose cough, pink foam|froth
    - bring*|brought|hack* up ... gunk|stuff|crud|green|yellow, pink frothy|foamy, frothy pink
    - chest + congested|congestion
    - cough*|hawk*|spit* up ... gunk|stuff|crud|muck|goo|junk|green|yellow
    - green|yellow|brown muck|junk, gunk|crud|muck|junk|stuff in|on $possessive chest|lungs|throat
    - gunk|crud|muck|stuff coming up, cough ... wet|productive|loose|junky|rattly, gurgle*
    - chest ... full|junky|wet, cough* stuff|something up, green|yellow|brown|thick gunk|crud
    - green|yellow|brown|thick stuff|goo coming|up
  hemoptysis:
    - hemoptysis, haemoptysis, cough*|spit*|spat ... blood
    - $sputum + blood|bloody|bloodstained|rusty, blood ... when $pronoun cough*
    - blood ... what $pronoun cough*
    - pink|red|blood streak|streaks|flecks|specks|spots ... when $pronoun cough*
    - $sputum + pink|red|streaked
  wheezing:
    - wheeze*, wheezy, wheezier, stridor
    - chest|breathing|breath|lungs + whistle*|squeak*|rattle*|rattly
    - whistle* ... when $pronoun breathes
    - chest|breathing|lungs|sounds ... like a|an accordion|kettle|harmonica|squeaky
    - whistling sound|noise, noisy breathing, breathing ... noisy|raspy|crackly
    - whistle*|squeak*|rattle* ... breathe*|exhale*|inhale*
  nasal_congestion:
    - nose + stuffy|stuffed|runny|running|blocked|dripping|drippy|streaming|bunged|plugged
    - congested, congestion, sniffle*, sniffly, snuffly, sneeze*, rhinorrhea, stuffed up, head cold
    - sinus|sinuses + blocked|pressure|stuffy, nasal drip|discharge|drainage, snotty
    - is|sounds stuffy, can|could not breathe through|out ... nose, nose ... not stop
    - nose ... tap|faucet, $keep|constantly blowing $possessive nose, head is (all) stuffed|stuffy
    - nose ... leaking, nose ... not quit, box|boxes of tissues|kleenex, $keep sniffing, post nasal
    - postnasal, sinuses ... $nagging|bad|full|draining, nose ... clogged|congested|runs|drips
    - sounds nasal|nasally, $keep wiping $possessive nose, coryza, bunged up with a cold
  sore_throat:
    - throat + $pain|scratchy|raw|burning|razor|razors, pharyngitis, strep, hurts|painful to swallow
    - hurts|painful|pain when|on ($pronoun) swallow*, throat ... on fire
    - throat|swallowing ... glass|sandpaper|knives, throat ... $nagging|irritated|red|inflamed|itchy
  hoarseness:
    - hoarse, hoarseness, raspy, croaky, croaking, laryngitis, lost|losing $possessive voice
    - voice + husky|gravelly|scratchy|rough|gone, sounds|sounded like a frog
    - frog in $possessive throat, no voice, voice ... croak|cracking|crackly|gruff
  cyanosis:
    - cyanosis, cyanotic, cyanosed, dusky, turn*|going|gone|went|looks (a) ($degree) blue|bluish
    - $pronoun|face|and (is) turning|going|went purple
    - lip|lips|fingertips|fingernails|nails|nailbeds|tongue + blue|bluish|blueish
    - face|nail ... blue|bluish, blue in the face
    - lips|fingertips|nails|nailbeds + purple|purplish|gray, fingers|toes|skin ... blue|bluish
    - blue|bluish ... around|round the|$possessive mouth, lips ... gray|ashen
    - gone|going|turned|turning|went|is|looks a ... blue|bluish color|tinge
    - $pronoun|face turned|gone purple, $foot|fingers|hands|knees ... purple|purplish|blue|bluish
  palpitations:
    - palpitation, palpitations, arrhythmia, in|into afib, in|into a fib, irregular heartbeat|pulse
    - heart|heartbeat +
      race*|pounding|flutter*|fluttery|thumping|skip*|hammering|jumping|flip|galloping
    - heart|heartbeat|pulse ... irregular|erratic|racing
    - heart ... beating|going ($degree) fast|funny, flutter*|fluttery + chest
    - skipping|skipped (a) beat|bpm, heart ... mile a minute
    - butterflies|bird|fish|flopping|thumping|pounding ... in $possessive chest
    - ticker + race*|pounding|flutter*|<flaring>, heart ... out of $possessive chest
    - heart ... somersaults|flips|flipping|crazy|haywire|clappers|thudding, heart ... miss* a beat
    - fast|rapid|racing heartbeat, heart ... all over the place, heart ... to the dozen
    - $feel $possessive heart beat*|going|in
    - heart|pulse|heartbeat $feel|$be $abnormal|uneven|jumpy|irregular
    - heart ... banging|beating hard|quick|quickly, extra|missed|skipped beat|bpm
    - heart ... $nagging, afib ... back|again|$nagging, a fib ... back|again|$nagging
    - heart ... doing (something) $abnormal, tachycardia, heart ... $number miles|mph
  leg_swelling:
    - $leg|$foot|ankle|ankles + $swollen, cankles, pitting (edema), peripheral|dependent edema
    - $leg|$foot|ankle|ankles + pitting edema
    - sock|socks ... marks|dents|indents|lines|digging|grooves
    - $leg|$foot|ankle|ankles ... huge|bigger|fat|trunks|enormous, $leg|$foot|ankles ... puffed (up)
    - shoes|slippers ... not fit, shoes|slippers ... tight, fluid in|on $possessive legs|ankles|feet
    - lower extremity|extremities + $swollen, not (get|fit) (into) $possessive shoes|slippers (on)
    - shoes|slippers ... not go on, feet ... too big
    - ankles|ankle ... disappeared|vanished|spilling|bulging|doubled|twice
    - not see $possessive ankles|ankle, leaves|left|leave a dent|pit|dimple|indent|thumbprint
    - legs|ankles|feet ... fluid|waterlogged
    - legs|ankles|feet ... like|size ...
      puddings|footballs|grapefruit|grapefruits|melons|logs|elephant|elephants|loaves
    - mark|dent|indent|imprint|fingerprint|thumbprint stays|stayed|remains
    - $leg|$foot|ankle|ankles ... inflated|thick|thicker|tight|shiny|filling|bloated
    - $leg|$foot|ankle|ankles ... blown|blew|blowing up
    - $unable (to) get|getting ($possessive) shoes|slippers on because
    - water in|on $possessive legs|ankles|feet, no ankles
  swelling:
    - swollen, swelling, swelled, swells, puffy, puffier, puffiness, edema, edematous, lymphedema
    - puffed|blown|blew up, retaining fluid|water, fluid|water retention, ring|rings ... tight
    - ring|rings ... not come|go|fit off|on, $body ... size of a|an
    - $arm|$joint|$face ... twice (the|it) (is) (normal) size
  abdominal_swelling:
    - $belly + $swollen|distended|distension|distention, bloat*, ascites, distended
    - $belly ... bigger|huge|tight|hard|drum, looks|looked ... pregnant
    - $belly ... blown|blew|puffed|sticking up|out, $belly ... balloon|basketball|beach
  dizziness:
    - dizzy, dizzier, dizziness, lightheaded, lightheadedness, light headed|headedness, vertigo
    - woozy, giddy, giddiness, room|head|everything ... spin*|spun|swimming|swimmy, head rush
    - presyncope, $feel|came|went (over) (a) ($degree) faint, nearly|almost|near fainted|syncope
    - nearly|almost passed|blacked out, like $pronoun (is|was) (going|about) (to|might|would) faint
    - like $pronoun (is|was) (going|about) (to|might|would) pass out, room ... going round|around
    - swimmy, floor|room|walls ... tilt*|moving|sway*, like ... on a boat|ship, seeing|saw stars
    - everything went black|dark|gray, funny turn, merry go round, orthostatic symptoms
    - head ... turning, everything|room|things|world $go round|around
    - $come over (all) faint|funny|queer, $feel ... spinning|floaty|swimmy, the spins, dizzying
    - head ... floaty|woolly|whoosh*, thought $pronoun (was) (going) (to|would) faint
    - close to fainting, spinning sensation|feeling, head ... whirling|reeling, head $link light
    - light in the head, head $go funny|light|round|fuzzy
    - episode|episodes|spell|spells|attacks of spinning
  cold_extremities:
    - hand|hands|feet|foot|fingers|toes|extremities + cold|icy|ice|freezing|frozen|cool|icicles

severe:
  hemoptysis:
    - cough* ... lot|lots|mouthful|mouthfuls|cup|cupful|clots|loads ... blood
  shortness_of_breath:
    - gasp*, can|could not|$hardly breathe|breath
    - fight*|struggle* for (every|each|her|his) air|breath, struggling|fighting to breathe|breath
    - not (get|getting) (enough|any) air, suffocating
    - not speak|talk|finish|say (in) (a) (full|whole|complete) sentence|sentences, gulping (for) air
    - too breathless to, like $pronoun is drowning, accessory muscle|muscles, tripod*

ignored:
  figures_of_speech:
    - cough drop|drops|syrup|sweets|mixture, until|till ... blue in the face, out of the blue
    - my heart (just) skipped|sank|stopped (a) (beat), congestive heart, traffic congestion
    - not breathe through|out ... nose, painted blue, not breathing as|so|too, gasped when|at|in
    - coughed it up|out, chest ... congested|congestion, gasp* with laughter|surprise|delight
    - bruise|bruises ... blue|purple|bluish
