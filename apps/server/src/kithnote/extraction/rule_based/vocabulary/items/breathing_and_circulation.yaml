statement:
  shortness_of_breath:
    - short of|on breath, breathless, breathlessness, dyspnea, dyspneic, winded, out of breath|puff
    - puffed (out), puffing, huffing, panting, $trouble (to|with) (her|his) breathe|breathing|breath
    - breathing + labored|laboured|heavy|hard|harder|heavily|fast|rapid|rapidly|shallow|ragged|worse
    - breathing ... bad|difficult|rough|off|poor, catch $possessive breath, air hunger, tachypnea
    - not catch|get $possessive breath, hard time breathing, work|effort of breathing, tachypneic
    - not get|take a (full|deep|good) breath, resp|respiratory distress, breathing ... not good|great
  orthopnea:
    - orthopnea, orthopnoea, pnd, not lie|lay|sleep (down) flat, extra|more|$number pillows
    - extra|another|third pillow, sleep*|slept ... propped|upright, sleep*|slept sitting up
    - breathless|breath|breathe|breathing|smothered|suffocating|drowning ... lying|laying|flat
    - short of breath ... lying|laying|flat, not|$trouble breathe|breathing ... lying|laying|flat
    - breathless|breathe|smothered|suffocating|drowning when|if|whenever ($pronoun) lie*|lay*|lying
    - short|out of breath when|if|whenever ($pronoun) lie*|lay*|lying, propped up ... to breathe
    - not|$trouble breathe|breathing when|if|whenever ($pronoun) lie*|lay*|lying
    - had|has to sleep in the|$possessive recliner|chair, woke|wakes|waking (up) gasping
  cough:
    - cough*, hacking, coughing fit|fits|spell|spells
  sputum:
    - $sputum, phlegmy, expectorate*, productive|prod|wet|chesty|junky|loose cough, pink foam|froth
    - bring*|brought|hack* up ... gunk|stuff|crud|green|yellow, green|yellow|brown gunk|stuff|crud
    - pink frothy|foamy, frothy pink
  hemoptysis:
    - hemoptysis, haemoptysis, cough*|spit*|spat ... blood, $sputum + blood|bloody|bloodstained|rusty
    - blood ... when $pronoun cough*
  wheezing:
    - wheeze*, wheezy, wheezier, stridor, chest|breathing|breath|lungs + whistle*|squeak*|rattle*|rattly
    - whistle* ... when $pronoun breathes
  nasal_congestion:
    - nose + stuffy|stuffed|runny|running|blocked|dripping|drippy|streaming|bunged|plugged
    - congested, congestion, sniffle*, sniffly, snuffly, sneeze*, rhinorrhea, stuffed up, head cold
    - sinus|sinuses + blocked|pressure|stuffy, nasal drip|discharge|drainage, snotty, is|sounds stuffy
  sore_throat:
    - throat + $pain|scratchy|raw|burning|razor|razors, pharyngitis, strep, hurts|painful to swallow
  hoarseness:
    - hoarse, hoarseness, raspy, croaky, croaking, laryngitis, lost|losing $possessive voice
    - voice + husky|gravelly|scratchy|rough|gone
  cyanosis:
    - cyanosis, cyanotic, cyanosed, dusky, turn*|going|gone|went|looks (a) ($degree) blue|purple|bluish
    - lip|lips|fingertips|fingernails|nails|nailbeds|nail|face|tongue + blue|bluish|blueish
    - lips|fingertips|nails|nailbeds + purple|purplish|gray, fingers|toes|skin ... blue|bluish
    - blue|bluish ... around|round the|$possessive mouth
  palpitations:
    - palpitation, palpitations, arrhythmia, in|into afib, in|into a fib, irregular heartbeat|pulse
    - heart|heartbeat + race*|pounding|flutter*|fluttery|thumping|skip*|hammering|jumping|flip|galloping
    - heart|heartbeat|pulse ... irregular|erratic|racing, heart ... beating|going ($degree) fast|funny
    - flutter*|fluttery + chest, skipping|skipped (a) beat|bpm, heart ... mile a minute
  leg_swelling:
    - $leg|$foot|ankle|ankles + $swollen, cankles, pitting (edema), peripheral|dependent edema
    - $leg|$foot|ankle|ankles + pitting edema, sock|socks ... marks|dents|indents|lines|digging|grooves
    - $leg|$foot|ankle|ankles ... huge|bigger|fat|trunks|enormous, $leg|$foot|ankles ... puffed (up)
    - shoes|slippers ... not fit, shoes|slippers ... tight, fluid in|on $possessive legs|ankles|feet
    - lower extremity|extremities + $swollen
  swelling:
    - swollen, swelling, swelled, swells, puffy, puffier, puffiness, edema, edematous, lymphedema
    - puffed|blown|blew up, retaining fluid|water, fluid|water retention, ring|rings ... tight
  abdominal_swelling:
    - $belly + $swollen|distended|distension|distention, bloat*, ascites, distended
    - $belly ... bigger|huge|tight|hard|drum
  dizziness:
    - dizzy, dizzier, dizziness, lightheaded, lightheadedness, light headed|headedness, vertigo, woozy
    - giddy, giddiness, room|head|everything ... spin*|spun|swimming|swimmy, head rush, presyncope
    - $feel|came|went (over) (a) ($degree) faint, nearly|almost|near fainted|syncope
    - nearly|almost passed|blacked out, like $pronoun (is|was) (going|about) (to|might|would) faint
    - like $pronoun (is|was) (going|about) (to|might|would) pass out, room ... going round|around
  cold_extremities:
    - hand|hands|feet|foot|fingers|toes|extremities + cold|icy|ice|freezing|frozen|cool|icicles

severe:
  shortness_of_breath:
    - gasp*, can|could not|$hardly breathe|breath, fight*|struggle* for (every|each|her|his) air|breath
    - struggling|fighting to breathe|breath, not (get|getting) (enough|any) air, suffocating
    - not speak|talk|finish|say (in) (a) (full|whole|complete) sentence|sentences, gulping (for) air
    - too breathless to, like $pronoun is drowning, accessory muscle|muscles, tripod*

ignored:
  figures_of_speech:
    - cough drop|drops|syrup|sweets|mixture, until|till ... blue in the face, out of the blue
    - my heart (just) skipped|sank|stopped (a) (beat), congestive heart, traffic congestion
