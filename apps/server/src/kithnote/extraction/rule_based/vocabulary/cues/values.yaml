# Cues for amounts, severity and the level of help.

quantity:
  reading:
    - $number (degrees) (c|f), $number kg|lb|bpm|mmol|mg/dl|mmhg, $number times a|per minute
  count:
    - $number $counted
  pair:
    - $number /|over $number (mmhg)
  stone:
    - $number stone, $number stone (and) $number (lb)
  percent:
    - $number %, $number -|to $number %
  score:
    - $number /10, $number -|to|or $number /10, $number of $number pain
    - pain (level|score|scale) (is|was|of) (now|about) (a|an) $number
    - pain (level) is|was at|around (a|an) $number, rate* (it|pain) (at|as) (a|an) $number
    - puts|gives|gave it (at) (a|an) $number, a|an $number, a|an $number -|to|or $number (/10)
    - pain (level|score|scale) (is|was|of) (now|about) (a|an) $number -|to|or $number (/10)
    - rate*|score* $possessive|the pain (at|as) (a|an) $number
  duration:
    - $number minute|min|hour, $number hour (and) $number minute|min|m, $number hour and a half
    - $number (good|solid|full|straight|whole|more) hour|minute
  interval:
    - slept|napped|nap|asleep|through|well (from) (about) $number|$clock (am|pm) to|until|till|til|-
      (about) $number|$clock (am|pm)
  volume:
    - $number ml|oz|liter|l, $number (x) ($number) ml|oz ($vessel|can), a liter
    - a liter|$vessel and a half
    - $fraction (of) (a|an|her|his|the) ($vessel_size) $vessel|can|liter|<shake>|cuppa
    - half|½ (of) a|an|her|his|the $number ml|oz ($vessel|can)
    - $number ($vessel_size) $vessel|<shake>|cuppa, couple (of) ($vessel_size) $vessel|cuppa
    - a|an|another ($vessel_size) $vessel, $vessel of, small $vessel (of), a|$number can of
    - a|another|$number ($vessel_size) $vessel of, couple (of) ($vessel_size) $vessel of
    - $fraction (of) (a|an|her|his|the) ($vessel_size) $vessel|can of
    - $number ($number) ml|oz $vessel|can of, $number ml|oz (of) <shake>, <shake>, cuppa
    - a|$number|half|½ (a) $vessel|can of <shake>, whole|entire (water) $vessel, <shake> x1|x2
    - $vessel of $beverage x2, $fraction (of) (a|an|her|his|the) $vessel|can of <shake>
  nothing:
    - nothing, none, skip*, $refuse, missed, untouched, not (even) touch*
    - not (have|eat) a bite|thing, left (it) all, left the whole, pushed ... away, turned down
    - slept through, went without, not face|manage|stomach|want (any)
  bites:
    - bite|bites|mouthful|mouthfuls|spoonful|spoonfuls|spoons|forkfuls|nibbles, picked|picking at
    - $hardly touched|ate|eaten|any|anything, next to nothing, almost nothing|none
  quarter:
    - quarter, left most|¾
  third:
    - a third, third of, ate third, left ⅔
  half:
    - half, ½, finished (about|only) half
  two_thirds:
    - ⅔, left (about) a third (of)
  three_quarters:
    - ¾, most, left (about) (a) quarter
  nearly_all:
    - nearly|almost|practically all|everything|finished, all but, all but a (few|couple) bite|bites
    - everything|all except|apart
  all:
    - all, whole, entire, full, everything, finish, finished
    - cleaned|cleared|clean ($possessive|the) plate, every (last) bite|bit|crumb|scrap, polished
    - devoured, demolished, wolfed, the lot, seconds, scoffed, gobbled, scarfed, all gone
    - short|quick work
  ignored:
    - $number -|to|or $number $counted|$other_unit, $number $other_unit, $month $number
    - room|stage|type|day|age|aged|turned|turning|turns|grade|x|q|cycle|round|channel $number
    - not $number (/|over) ($number) (%|kg|lb), instead of $number, not half|all
    - usually|normally|usual|baseline|normal (is|around|about) $number (/|over) ($number) (%|kg|lb)
    - usually|normally|typically|generally|always (she|he|it) (is|runs|sits) (around|about|at)
      $number (/|over) ($number) (%|kg|lb)
    - most day|mornings (she|he|it) (is) (around|about) $number (/|over) ($number) (%|kg|lb)
    - $comma|but $number (/|over|to|-) ($number) (%|kg|lb) is normal|usual|typical|fine|ok for
    - $comma|but $number (/|over|to|-) ($number) (%|kg|lb) is $possessive|the
      normal|usual|baseline|goal|target|limit
    - $number of her|his|the|them|those|us, high|low|out|away|asleep|awake from $number to $number
    - up|down|rose|risen|fell|drop*|jump*|increase*|decrease*|climb* by (about|another) $number
      (%|bpm|mmol|mmhg|degrees)
    - went|gone|came up|down (about|another) $number (bpm|mmol|mmhg)
    - $number (bpm|degrees|%) higher|lower $sentence_end|$comma|$day_word|this|after|on|when
    - temperature|fever ... not|never ... over|above $number
    - temperature|fever ... stay*|remain* under|below $number
    - sats|oxygen ... not|never ... under|below $number (%)
    - sats|oxygen (has|have) stayed|remained over|above $number (%)
    - $number (degrees) (c|f) out|outside|outdoors, $number degrees in the|here|her|his
    - on|at|oxygen $number l|liter, oxygen ... to|at $number l|liter, $number l|liter (of) oxygen|nc
    - turned|set|bumped ... to $number, the|this|that|which|little|loved|other|last $number
    - all day|morning|afternoon|evening|night|over|right|by|on|week, all the time, at all
    - whole time|day|family, most of the day|morning|afternoon|evening|night|time
    - half asleep|past|way|awake, is|was|felt full, full assist|help|care|of
    - all (of) ($possessive|the) $medication, finished $possessive $medication
    - $number % fio|venturi|venti|mask, fio $number ... $number %, map (of|is|was|at) $number (mmhg)
    - $number hour|minute|min ago|later|earlier|late|early|before|apart
    - every|q|within $number hour|minute|min, after $number hour|minute|min
    - $number pain|bp|heart|sleeping|extra (strength) $medication
    - sip|sips|some|bit|little|part|none|drop|mouthful (of|from) (a|an|her|his|the)
      <shake>|$vessel|cuppa (of)
    - few|several|many $vessel|cuppa (of), not want|manage|face much
    - not $eat|$drink (a|her|his|the) <shake>
    - sats|oxygen|sugar|glucose|weight (is|was|were) $number / $number
    - sugar|glucose|weight $number / $number / $number
    - insulin|levodopa|salmeterol|sacubitril|budesonide|hydrocodone|oxycodone (is|was) (the) $number
      / $number
    - $number / $number mg|mcg|insulin|tablet|tablets|inhaler
    - cost*|paid|pay*|spent|owe*|charge*|price|fee ... $number (lb), £|€ $number
    - output|out|uo|uop|void*|urinate*|emesis|vomited|drain*|emptied|residual|pvr|cathed
      (is|was|of|for) (about) $number ml|oz
    - scan ... $number ml, iv|ivf|saline|ns|lr|bolus|spirometer (is|was|at|to|of) $number ml
    - $number ml per|/ hr|hour, $number ml $number hour
    - $number ml|oz (of) (clear|dark) (yellow|amber) urine|emesis|output|out|drainage
    - '/ $number - $number %, $number points, up|down|rose|dropped (by) $number degrees'
    - '/ $number / $number, at half $number'
    - half (a|an) $snack_food|grapefruit|orange|teaspoon|tablet|pill|dose|mile
    - sats|oxygen|pulse|hr /|and sats|oxygen|pulse|hr $number / $number
    - $number (lb|kg|degrees|bpm) higher|lower|heavier|lighter|more|less than
    - lost|losing|gained|gaining|on ... weight ($comma|-) (about|maybe|around|like) $number lb|kg
      $sentence_end|since|in|so|this
    - lift*|carry*|press*|push* (up) (to) $number lb|kg, less|more than half|½, not ... even half
    - woke|awake|up|again|$object at $number and|or $number, $hardly any food in|left
    - weight ... from $number (lb|kg) to, from $number (lb|kg) in (the) $season|$month
    - $named_medication $number

# The portion in these refers to the drink of the clause before.
drunk_part:
  wording:
    - drank|finished|managed (only|about|maybe|just) (a) $fraction (of) (it) $separator|$day_word
    - not (even) touch* it

# These grade the nearest problem.
severity:
  mild:
    - mild, mildly, slight, slightly, minor, small, tiny, trace, low grade, a touch|tad|hint|tinge
    - not (too|that|very|so|as) bad|severe|serious|badly|terrible, nothing serious|major, occasional
  moderate:
    - moderate, moderately, bad, badly, worse, worsening, worsened, increased, increasing, nasty
    - than usual|normal|yesterday|before|ever, significant, marked, noticeably, constant, constantly
    - a lot, lots, quite a bit, persistent, unusually, heavy, big, large, nonstop, increasingly
    - deep
  severe:
    - severe, severely, excruciating, unbearable, agony, agonizing, agonising, terrible, horrible
    - awful, horrendous, dreadful, intense, extreme, worst, crushing, violent, violently, profuse
    - very|really|so|real|super|extremely bad|badly, much|way|far worse, a lot worse, massive
    - serious, profusely, uncontrollable, uncontrollably, blinding, splitting, screaming in|with
    - doubled over, writhing in|with, intolerable, heavily, through the roof, off the charts

# These grade only the word that follows them.
degree:
  mild:
    - a little|bit, a little bit (of), a bit of (a|an), little, bit, somewhat, some
  moderate:
    - very, really, so, quite, pretty, super, more, extra, real, totally, completely, absolutely
  severe:
    - extremely, terribly, incredibly, horribly, desperately, unbearably, dreadfully
  ignored:
    - not (been|feeling|feel) very|really|so|quite|totally|completely

help:
  independent:
    - independent, unaided, unassisted, $reflexive, on $possessive own, $possessive own, alone, solo
    - no|without (any) (my) help|assist|support, not need|needed|want|require (any) (my) help|assist
    - mod|modified i|independent, set up (only|help|assist), setup (only|help|assist)
    - no|without (any) trouble|problem|problems|difficulty (with)
      getting|walking|dressing|showering|standing|transferring
  supervision:
    - supervision, supervise*, sba, standby (assist|help), stand|stood|standing by (assist), spv
    - sup, cue*, cueing, prompt*, remind*, reminder, reminders, watched|watching $object, eye on
    - vcs, me|i (just|only) watch*, just watch*, talked|talk|talking $object through, coax*
    - no hands on, stood|stayed|waited|standing nearby|close|outside|behind|there, hands off
    - encouragement, spotting, stayed|stood|waited|sat (just|right) outside|by|beside|near|nearby
    - within reach, just in case
    - followed|following|walked|walking (along|close) behind|beside|alongside
  limited:
    - help*, assist*, min|minimal|minimum|limited|partial (a|assist|help) (of) (x1|x2), cga (x1|x2)
    - contact guard (assist), a hand, steady*, guide*, hha, support*, aided
    - held|hold|holding|took|on (onto|on) my|her|his arm|elbow, hand held assist
    - just did|do|washed $possessive back|feet|hair|buttons|socks|shoes, need* a <shake>, my arm
    - hold|held|holding on to $object, hold|held|holding onto $object, i did the rest
    - can|could not ... without (any|my) help|assist|support, x1 a|assist|help, assist|help (of) x1
    - with x1, had to do $possessive buttons|zip|zipper|socks|shoes|laces|back
    - $give $object a <shake>|push|pull, without me|us, lean* on me
  extensive:
    - mod|moderate|max|maximum|maximal|extensive|heavy|substantial|major a|assist|help, max
    - extensive, lot|lots|loads|ton|tons|plenty|deal of help|assist|support, much|more help, moda
    - maxa, did|do|doing most, most of the work, most of $possessive weight, quite a bit of help
    - mod, haul*, heave*, practically|half|basically lift*|carry*, had to lift|pull
    - assist of $number, can|could not ... $reflexive, practically|half|basically carried $object
    - $hardly help*, all my strength, can|could not ... by $reflexive
    - hold*|held|prop* $object up|upright
    - can|could not ... on $possessive own, took|needed|takes both me and
    - x2 a|assist|help|transfer|lift|to, assist|help (of) x2, with|took|takes|need*|require* x2
    - transfer* x2, x2 walked|got|lifted|moved|turned|had, can|could not get ... on $possessive own
  total:
    - total|full|complete (a|assist|help|care) (x1|x2), dependent (x1|x2), hoyer, hoist*, bed bath
    - mechanical|sling|ceiling lift, spoon fed|feed|feeding, fed|feed|feeding $object|$person
    - be|was fed, need* feeding, did|do|doing ... everything, did|do ... for $object, did|do|doing it all
    - did|do|doing the entire|whole, did|do all (of) the|it, not help|assist|participate (at) (all)
    - not do any|anything, carried $object, completely, entirely
    - can|could not ... $reflexive at all, head to toe
    - had|have to shave|dress|wash|bathe|feed|turn|change|carry $object
    - i shaved|dressed|washed|bathed|turned|showered $object, teeth|hair|face for $object
    - turn*|reposition* ($object) every|q, can|could not ... by $reflexive at all
    - had|have to wipe $object
  ignored:
    - $number min, full of|glass|cup|meal|plate|breakfast|lunch|dinner|night|day
    - helped with the pain, wet|soiled|hurt|cut|not|like|in|to|enjoyed|is $reflexive
    - $medication help*, hour|minute total, gait|is|was|and|more|very steady
    - $pronoun|$person supervised, full meals, not let me|us|anyone help

# Words that a row keeps as its text.
detail:
  site:
    - $side|both ($side) (big|little) $body|$back|side, big|little toe|finger, $body
    - $possessive back
  place:
    - out of (the|$possessive) $seat|$toilet|shower|tub|bath
    - in|on|off|from|by|down|near the|$possessive (front|back|living|dining) $place|$seat|$toilet
      ($floor)
  dose:
    - $number mg|mcg|unit|units|u|iu|ml|puffs
