# Signs of a stroke, a seizure or impaired consciousness.

sign:
  suspected_stroke:
    - having|had|has|is|be|like|suffered|suffering|it|this a|another (mini|small|massive)
      stroke|tia|cva
    - possible|suspected|probable|query|acute|maybe|code|think|having|is stroke|cva|tia
    - stroke|cva|tia !|?|alert, showing|has|with ... signs|symptoms of (a) stroke, stroking out
    - showing|has|having|with stroke (like) symptoms|signs, fast (test) (is) positive|+
    - failed the fast, like $possessive last|first stroke, worst + headache, worst ... head pain
    - worst pain ... head, thunderclap, $facial_part ... $drooping, $drooping $facial_part
    - pupil|pupils + bigger|larger|unequal|uneven|blown|different|huge|dilated|fixed
    - not smile properly|evenly|straight|on
    - half|side|unilateral|corner ... $facial_part ... $odd|down|frozen|numb|lower
    - half|side|unilateral ... $facial_part ... not $move|match*, only half ... $facial_part
    - $facial_part ... to unilateral, $facial_part ... pull*|gone|going to the $lateral|side
    - $speech + $garbled, words (make|making) no sense, not (get|form) ~ words out
    - not get ~ words to come, words ... not (come|coming) out, lost $owner (power) (of) speech
    - try* to $speak ... sounds|nothing|noises, aphasic, expressive|receptive aphasia|dysphasia
    - lost the ability to $speak|see|move, speech (has|is) gone|went $phrase_end, gone|went blind
    - not see ... $possessive|$number ($lateral) eye, lost|loss|no ... sight|vision ... eye
    - vision|sight ... eye ... gone|black|dark, curtain|shade|shutter ... eye|vision
    - speech ($link) (a) $odd, $speak (a) $odd $phrase_end, $speak ... only|just noises|sounds
    - wrong with $possessive face|speech, is|are just|only noises|sounds
    - $facial_part $sentence_end|$comma $drooping
    - $garbled|nonsense|noises|sounds|mumbling|rubbish (is) came|come|comes|coming out
    - $sight ($link) gone|disappear*|vanish*|black|blank, lost $possessive $sight, half + $sight
    - only see half, can not see anything|at $sentence_end|$comma|all|and
    - raise*|lift*|hold* (up) both|$possessive arms & $number|other|$lateral ...
      $powerless|drop*|fall*|fell
    - $lateral $limb & speech|words & $odd|muddled|thick|slow, head ... exploded|exploding
    - something ... popped|snapped|exploded ... head, wrong words & everything|all|only
    - black|dark|blind|blank in $possessive|$number ($lateral) eye
    - $facial_part ... not (look) right|straight|even|level & unilateral|$lateral
    - words & not (make|making) (any) sense, not|$hardly get ... sentence|word|words out & $garbled
    - like|same (as) (the) last|when|before & had $determiner stroke
    - stroke|tia & same ... now|again, stroke|tia & happening|doing (it) again|now
    - $facial_part ... not $move & unilateral|$lateral|half, gone|went|going (all) lopsided
    - thunderbolt|lightning|explosion|bomb|sledgehammer|axe & head, only say|repeat* $number word
    - repeat* $number word, can|could not form|say|pronounce ~ words, can not ... any words
    - words|speech ... nonsense|rubbish, dark|black|blind|blank|$sight on unilateral
    - not|none|no ... real|actual|proper words, head|headache & worse than ever|any|anything
    - trying to $speak|tell|say & but ($pronoun) can not $sentence_end|$comma
    - words ... not|no come|coming $phrase_end|out, $speak|telling|chatting & into $garbled|nonsense
  one_sided_deficit:
    - numb|numbness + unilateral, numb|numbness + $lateral side|sided, face ... numb|tingling
    - $failing $move|feel ($owner) (whole|entire) $lateral $limb, $failing $move|feel unilateral
    - not feel|move ... side|half of $owner face|body, not feel $owner face
    - $lateral $limb|sided ... $powerless|neglect|deficit, half ... body ... $powerless|numb
    - unilateral ... $powerless, unilateral|half ... not|no $move, $lateral $limb ... not|no $move
    - no|lost ... strength|power|feeling|movement|force ... $lateral
    - $failing $move|feel ... $lateral side, ignore*|unaware|neglect* ... $lateral $limb
    - not (seem) (to) know|notice|recognize ~ $lateral $limb
    - lip|cheek|mouth|tongue ... numb & $limb|fingers, $limb ... not belong|hers|obey*|cooperate*
    - $lateral $limb ... not do|doing|respond*, $lateral side (has|is) gone $phrase_end
    - lost|no (the|all) use|control of|in|over ~ $lateral|arm|leg|hand
    - $lateral $limb (just|suddenly) would|does|did|is not
      hold|take|support|go|come|function*|listen*
    - arm|side (just|suddenly) would|does|is not do|doing|$move|go|function*
    - $lateral $limb ... gave|giving|given way|out
    - $lateral $limb & can not feel|move|lift it|me|anything
    - grip|strength|power|movement|feeling & $lateral & $vanished
  speech_loss:
    - $failing (to) (even|really) $speak $phrase_end, not (able) say anything|$possessive, mute
    - can|could not|$hardly ... speak|talk $phrase_end|to|for, only grunt*|moan*, not get a word out
    - nothing (is) comes|coming|came out, can|could not reply|answer|respond|communicate
    - lost $possessive words
  speech_change:
    - $speech ... $odd|rubbish|muddled|mixed|nonsense|thick, gibberish, $speech ... not clear|right
    - marbles|cotton|potato in $possessive mouth, not|$hardly understand ... $say|speech|word
    - not|$hardly understand what|anything $pronoun, not (find|get|form|say) ($determiner) words
    - not making (any) sense, making no sense, talking out of $possessive head, random letters|words
    - $speak like & marbles|cotton|potato, $trouble (to) understand* $phrase_end|$object
    - not|$hardly get ... sentence|word|words out, $garbled $phrase_end
  face_change:
    - $facial_part ... $odd|unilateral|pulled, $facial_part ... not (look) right
    - unilateral of $possessive face|mouth, $side side of $possessive face|mouth
    - so has|is|does|did $possessive $facial_part
  limb_deficit:
    - arm|leg|hand|side ... $powerless|heavy, $keep dropping, arm ... falls|drop*|droop*
    - arm|leg|hand|side ... not $move, not|$hardly $move|feel ... arm|hand|leg
    - not hold|grip|pick (up) $determiner cup|fork|spoon|mug|pen, arm ... falling|slipping|sliding
    - lean*|list*|tilt*|slump*|falling|veer* (over) to|towards (the) $lateral
    - arm|leg|hand|side ... $odd
  head_clutching:
    - $clutch (at) $possessive head
  balance_loss:
    - can|could not|$hardly stand|walk|move|see, lost|no (all) ($possessive) coordination
  active_seizure:
    - body|limbs ... $jerk, $jerk all over, arms and legs ... $jerk|shaking, eyes ... roll* back|up
    - seize*|fitted $phrase_end, stiff|rigid|stiffened ... $jerk, foam*|froth* ... mouth
    - $jerk|shaking ... on the $floor, $floor ... $jerk, fits|fit ... came|coming|started|lasted
    - having|getting|taking (a) fits|fit $phrase_end, went|gone|going (all) stiff|rigid ... shaking
    - took|taken|thrown a|another fit $phrase_end
    - second|third|another|first|big|bad|$number fit|fits $phrase_end|in
    - bit|bitten|biting + tongue & $limb|arms|legs|wet|stiff, shaking all over & stiff|rigid|eyes
    - $jerk|shaking & not $respond|answer*|hear|aware, smack* + lips & staring|stare|blank|vacant
    - eyes ... rolling|rolled|flickering & $jerk|shaking|stiff, $patient is foaming
    - jaw|teeth ... clenched|locked & $jerk|shaking|stiff|rigid, whole|entire body ... shaking
    - eyes ... back|up in $possessive head
  shaking:
    - $jerk, shaking, went|gone (all) stiff|rigid
  tongue_bite:
    - bit|bitten|biting|bite + tongue
  long_seizure:
    - seizure|seizing|fit|fitting|convulse*|sz ... $number minute|min
    - $jerk ... for $number minute|min
  low_coma_score:
    - gcs (is|of|now) $number
  hard_to_wake:
    - $failing|harder (to) (be) (get) ($patient_object) (to) (fully|really|properly) $wake
    - not|$hardly|stopped|quit (really) $respond $phrase_end|when|from, no reaction|response when|at
    - not $respond to me|us|my|anything|voice|touch|pain|$possessive, not get a|any $respond
    - $stimulate ... nothing, $stimulate ($object) $comma|but (and) (still) nothing
    - $failing (to) $keep|get $patient_object awake, $hardly awake|alive, eyes ... not open*
    - not (even) open* ($owner) eyes, not|$hardly get $patient_object to open|respond|answer|move
    - in and out of consciousness, drifting|fading|slipping in and out $phrase_end|on, not regain*
    - not come|coming round|around, not come|coming to $sentence_end|$comma
    - not bring|get $object round|around, can not get a peep|sound|word|flicker out|from
    - not get anything|any (sign|answer|word) out|from (of) $object, not snap* out, $respond only to
    - only $respond to|when, only|just groan*|moan*|grunt*|mumble* & $stimulate|$wake, semiconscious
    - $respond to pain|painful, minimally|less|semi|poorly|half|$hardly conscious|responsive, stupor
    - stuporous, decreased|altered|reduced (level) (of) consciousness|responsiveness, sternal rub
    - coma, $patient (is) not answering|answer $phrase_end|me|us, out for the count, senseless
    - not (seem) (to) hear|see or see|hear me, $pronoun is (still) out cold|$sentence_end
    - unconsciousness, not been able to (get) ($patient_object) (to) $wake, not aware $phrase_end|of
    - not|$hardly get a|any $respond, like a dead weight, not get any sense out of $object
    - no response $statement_end, not (even) flinch*, avpu (is|of) p|u|v, slow to respond|rouse|wake
    - not (stay|remain) conscious, losing $object $phrase_end, slipping away, not $wake up no matter
    - been|keep|still trying to $wake, try* (everything) to $wake & nothing|not|no|minute|everything
    - is|if|whether $pronoun (is) (even|still) alive|dead $phrase_end, nothing (i) (do) $wake
    - $stimulate|calling|called|tapping|tapped ($object|$possessive) (name) & not|no
      move|moving|movement|budge*|$respond|$wake
    - will|would not|$hardly come to $phrase_end, only $wake ... second|seconds|moment|briefly
    - out of it & not|$hardly answer*|$respond|awake|open
    - $wake ... second|seconds|moment & gone|out|under|off again
    - too|so drowsy|sleepy|groggy|sedated & to speak|talk|swallow|drink|answer|sit
    - $stimulate and $stimulate (at) $patient_object, not|$hardly get $possessive eyes (to) open
    - not get|bring $object back $sentence_end|$comma
    - would|is|does|can not $patient $respond|$wake|breathe|breathing
  collapse:
    - slumped, keeled over, crumpled to|$phrase_end, dropped|went (down) like a
    - dropped to the $floor, $patient|$object ... in a heap, rag doll, ragdoll, motionless
    - gone|went|is|going|and|all (all|completely) limp|floppy, collapsing, collapse $phrase_end
    - $patient|and|$comma (is) not moving $phrase_end, gone down like a, done fell out, keel* over
    - lose*|lost (the|her|his) conscience|senses, folded up $phrase_end, flopped over|forward|back
    - head ... loll*|flop*, face down & $floor, sprawled & $floor|stairs, out like a light & $floor
  sudden_drop:
    - $patient (has) dropped $sentence_end|$comma|and|like|dead
    - $patient (just|suddenly) went down $phrase_end, legs (just) went|gave $phrase_end|way|out
    - not remember|know how $pronoun got|ended
  near_syncope:
    - nearly|almost|about|going (to) faint*|pass*|black* out|$phrase_end, $feel ($degree) faint
    - presyncope
  stillness:
    - $failing move|moving|answer|answering $phrase_end|me|us, just lying|laying|lies there
    - gone|went|is|lying ($degree) still|silent $sentence_end|$comma|and
  vacant:
    - staring|stare|stares + blank|blankly|through|ahead|space|fixed, glazed, glassy, vacant
    - nobody (is) home, not with us, not blinking, went|gone blank, just staring|stares $phrase_end
    - eyes (are) (half|wide) open but|and, look* (right|straight) through me, eyes ... rolling
    - not|no (making) eye contact, not|no focus*|track* ... eyes|me, eyes ... not focus*
    - eyes ... fixed
