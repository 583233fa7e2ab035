statement:
  tremor:
    - tremor, tremors, tremulous, shaky, shakey, shakier, shakiness, shaking, tremble*, trembly
    - the shakes, jittery, hand|hands ... shake|shakes|shook, quiver*, pill rolling, like a leaf
    - not hold|keep $possessive|a|the cup|hand|hands|spoon|fork steady|still
    - hand|hands ... wobble*|flapping, spoon|cup|fork|saucer|teacup ... rattle*|clatter*
    - hand|hands ... unsteady|jiggle*|vibrate*, $head|chin|jaw|$leg|$arm ... shakes|shook|quake*
    - hand|hands ... not (stay|keep|be) still|steady, $head|chin|jaw ... wobble*
  stiffness:
    - stiff, stiffer, stiffness, rigid, rigidity, cogwheel*, stiffened, seized|locked up
    - contracture*, tin man, muscles|legs|limbs ... tight|wooden, like a plank|board, creaky
    - stove up, $unable (to) straighten*|bend*|unclench*|uncurl*
    - $joint|$arm|neck ... locked|frozen|tight|seized|rusty, loosen* up ... ages|forever
    - took ... to loosen, limited|decreased|reduced range of motion
    - range of motion is|was limited|decreased|reduced, $hardly|not bend $possessive
  slow_movement:
    - bradykinesia, bradykinetic, move*|movement|movements|walk* + slow|slowly|slower, slow motion
    - slowed (right|way) down, slowness, snail|molasses|treacle, very|really|so|and slow, slow and
    - slower than usual|normal, slower today, off period|periods|time|spell, wearing off
    - takes|took|taking ($object) forever|ages to get|walk|stand|cross|move
    - takes|took|taking twice as long, wading|walking through mud|treacle|molasses|water
    - slow on $possessive feet, slow to get going|moving
    - $take $object (nearly|almost|over|about) $number minute|min to get|walk|stand|cross|go
    - slowing down, at a crawl, like a tortoise|turtle|sloth
    - everything $take ... longer|forever|ages, $pronoun $link ($link) (a) slow|slower
    - tiny|baby steps, sluggish movement|movements
  gait_freezing:
    - froze (up), freezes, feet|foot ... stuck|glued|stick|sticking|frozen|rooted to
    - feet ... stuck|glued|froze, fog episode*|x1|x2|x3|x|noted, $keep|gait|some|more|of freezing
    - $get stuck in|at ... doorway|doorways|door|hall, a freeze, feet would not move|go
    - not get $possessive feet (to) moving|move|going, frozen in|on|to, freezing a lot, freezing up
    - freezing of gait, feet ... nailed|cemented|magnets|cement|concrete, rooted to the spot
    - got|gets|getting stuck mid|turning|walking, stop* dead
    - $unable (to) $take a|the (next|first) step, feet ... not (want) (to) move|go|budge|lift
    - $pronoun freeze*|froze, $pronoun $get stuck $sentence_end|$comma|again|twice|and
    - $unable (to) $get started|going when, freezing (up) episode|episodes|spell|spells|of|when|more
    - $pronoun $be freezing in|at ... doorway|doorways|door|doors|turns|hall
    - freezing in|at doorways|doors|turns
  dyskinesia:
    - dyskinesia, dyskinesias, dyskinetic
    - involuntary|jerky|uncontrolled|wiggly|extra movement|movements, writhing, jerking, wriggling
    - wiggly, squirming, flailing, chorea, twitch*, head bobbing
    - dancing|bobbing|swaying|rocking|wiggling ... after $possessive dose|levodopa
    - fidgety movements, limbs ... jerk*, lip smacking, smack* $possessive lips
    - tongue ... darting|thrusting, $arm|$leg ... flinging|flying|jerk*|jerks, jerks, jerky
    - myoclonus, body|torso|neck|$arm|$leg ... twists|twisting|writhes|squirms
  unsteady_gait:
    - unsteady, unsteadiness, wobbly, wobblier, wobble*, off balance, stagger*, teeter*, totter*
    - tottery, balance + poor|off|bad|worse|problem|problems|trouble|issues|terrible, ataxia, ataxic
    - doddery, not (very|too|so) steady, shuffle*, sway*, lurch*, veer*
    - shaky|unstable on $possessive feet|legs, furniture walking|surfing
    - holding|grabbing|hanging (on) (onto|to) the furniture|walls|wall
    - gait + unstable|impaired|poor, walking like ... drunk, $keep losing $possessive balance
    - imbalance, walk* like $pronoun is|was drunk, all over the place when $pronoun walk*, tippy
    - listing|leaning to unilateral|the, bumping|bouncing into|off (the) walls|things|furniture
    - rocky|iffy|wonky|unsure on $possessive feet|pins, weaving, sea legs, newborn foal|deer|giraffe
    - no balance, not $keep $possessive balance, loss of balance, $trouble walking
    - shaky on $possessive pins, unbalanced
    - tip*|lean*|list*|drift*|pull* (over) to the|$possessive left|right|side
    - lean*|tip* backwards|backward, $unable (to) $keep $possessive balance
    - balance ... not good|great|right, balance ... shaky|iffy|shot|gone|awful|wonky
    - $trouble with ($possessive) balance|walking, walking ... $abnormal|worse|crooked|sideways
    - clutch*|cling*|grab* (at|to|onto|for) (the) furniture|walls|wall, less steady|stable
    - not stable|safe on $possessive feet, off kilter, scuff* $possessive feet
    - drag* $possessive feet when, trip* over $possessive feet
  numbness:
    - numb, numbness, tingle*, tingly, pins and|n needles, paresthesia, paraesthesia, neuropathy
    - not feel $possessive ($side) $body, no|lost|losing (the|all) feeling|sensation
    - loss of sensation
    - $arm|$foot|$leg (keeps|has|is) fell|falling|going|went|gone (to) asleep|sleep|dead
    - $arm|$foot|$leg ... asleep, $arm|$foot $feel like they are asleep
    - $arm|$foot $feel ($degree) dead|prickly|fuzzy, $foot|walking ... like|on cotton|sponges|wood
    - $arm|$foot + prickling|buzzing|fizzing, $arm|$foot|$leg (have|has|keep|keeps) $go to sleep
    - $arm|$foot|$leg (have|has|keep) $go dead
    - $unable (to) $feel anything|the ... $arm|$foot|$floor
    - decreased|reduced|diminished|less sensation|feeling
    - can|could not feel it|them $sentence_end|$comma
  slurred_speech:
    - slur*, dysarthria, dysarthric, garbled
    - sounds|talking|sounded|speaking (like) ($pronoun) (is) drunk
    - speech|words|talking|speaking + mushy|jumbled|thick|unclear|unintelligible|scrambled|mangled
    - speech ... funny|weird|strange|off|odd|wrong|muddled
    - words ... coming|came|come out ... wrong|funny, words ... not (coming|come) out right|properly
    - suddenly ... not speak|talk, not speak|talk properly, slurry
    - tongue ... thick ... speech|talk|words, not speak|talk|speaking|talking right|clearly|normally
    - speech|words|$pronoun ... hard|difficult|harder to understand
    - $unable (to) understand $object|$possessive speech|words|when|today|$sentence_end
    - $unable (to) make out a|$possessive|what word|words|$pronoun
    - $unable (to) understand what $pronoun is|was saying, marbles in $possessive mouth
    - mouth full of marbles, words ... run*|ran together, $trouble (with) speaking|speech|talking
  soft_speech:
    - voice|speech + soft|softer|quiet|quieter|faint|weak|weaker|low|fading, hypophonia, hypophonic
    - whisper*, speak*|talk*|spoke ($degree) softly|quietly, $hardly hear $object, mumble*
    - lean* in to hear, not hear $object speak|talk|when, $hardly audible
    - voice ... tiny|small|mouse|trails, $unable (to) hear what $pronoun, ask* $object to speak up
    - voice ... thin|breathy|disappear*|fades, no volume
  facial_droop:
    - face|facial|mouth|smile|lip|cheek|eyelid +
      droop*|droopy|sag*|lopsided|crooked|uneven|wonky|twisted
    - face|mouth|smile ... dropped|fallen|slack|melting|melted|slid|slipped, facial asymmetry|palsy
    - side|half|corner|unilateral of $possessive face|mouth ... down|hanging|dropping|lower|frozen
    - side|half|corner|unilateral of $possessive face|mouth ... not move|moving|working
    - mouth|lip|smile ... pulled|pulling|turned|hanging down
    - face ... paralyzed|paralysed|asymmetric|asymmetrical, facial weakness
  one_sided_weakness:
    - hemiparesis, hemiplegia, unilateral + weak|weakness|limp|paralyzed|paralysed|dead
    - arm|pronator drift
    - left|right|l|r side|sided|arm|leg|hand|grip +
      weak|weaker|weakness|limp|floppy|useless|paralysis
    - left|right side|arm|leg|hand ... dead|paralyzed|paralysed|hanging|dragging|drifts|drops|heavy
    - not|$hardly lift|raise|move|use|moving|using $possessive|the left|right|unilateral
    - lue|rue weakness, not|$hardly lift|raise|move $possessive|$number arm
    - drag* $possessive|$number ($side) leg|foot
    - left|right side|arm|leg|hand ... not work|working|move|moving|lift
    - arm ... limp|floppy|dangling, not grip|squeeze|hold ... left|right hand
    - arm would|is|does not work|working|move|moving|lift
    - $number arm ... weak|drifts|drops|dropping, left|right side|sided ... weak|weakness
    - left|right arm ... drifting|dropping|falling
    - no strength|grip|power|movement in|on $possessive|the left|right
    - lost (the) use of $possessive ($side) arm|leg|hand|side
    - paralyzed|paralysed on|down $possessive|the|unilateral, flaccid
    - left|right side|arm|leg|hand ... stopped|quit working|moving
    - left|right side|arm|leg|hand ... gave|given out|up
    - strength|grip ... decreased|reduced|less|diminished ... left|right
  drooling:
    - drool*, dribbling, slobber*, sialorrhea, saliva ... running|dripping|pooling, excess saliva
    - pillow|chin|shirt|bib ... wet|soaked with|from spit|saliva|drool
    - spit ... running|dripping ... chin|mouth, dribbles, $keep wiping $possessive mouth|chin
  vision_change:
    - blurry, blurred, blurriness, double vision, seeing|sees double|spots|floaters|halos|flashes
    - diplopia
    - vision|eyesight|sight +
      worse|fuzzy|cloudy|dim|hazy|loss|lost|change*|poor|gone|funny|dark|problems
    - can|could not|$hardly see well|properly|clearly|out|anything|straight, $trouble seeing
    - floaters, went|gone|going blind, visual change|changes|disturbance, flashing lights
    - curtain ... eye, everything|things|tv|print|words|faces ... fuzzy|hazy|blur|cloudy|wavy|dim
    - seeing $number of everything, spot|spots|shadow|lines|flashes ... vision
    - eyes ... cloudy|fuzzy|worse|failing, not see the tv|telly|print
    - loss|lost|losing (of|her|his) vision|sight|eyesight, not make out ... faces|print|words
    - not seeing well|properly, $unable (to) read|see ... with ($possessive) glass
    - $unable (to) read the|$possessive paper|newspaper|label|labels|print|menu|clock
    - $unable (to) see the|$possessive|my plate|food|face|clock|steps|numbers
    - vision|eyesight|sight ... $abnormal|bad|going|failing|foggy|wavy|blotchy, eyes ... not focus*
    - black|dark spot|spots|specks in front, zigzag|zigzags, blind spot
    - shadow|veil|film|cloud|haze ... eye|eyes
  hearing_change:
    - hearing + worse|loss|muffled|lost|gone|poor|change*
    - ears|ear + ringing|buzzing|blocked|plugged, tinnitus, deaf, deafer, $trouble (of) hearing
    - can|could not hear, not hearing, sounds muffled, tv|telly|volume ... blaring|blasting
    - have|had|having to shout, not hear me|the|a|anything, ears ... underwater|full
    - turn* (up) the tv|telly|volume|radio (way|right) up|louder
    - $keep saying what|pardon|huh|eh $sentence_end|$comma|and, ask* me|us to repeat
    - repeat everything|myself, hearing ... bad|going|failing|terrible|$abnormal
    - not hear the phone|doorbell|door, ear|ears ... clogged|wax, hoh

ignored:
  figures_of_speech:
    - shaking|shook $possessive head, shaking hands with, stiff drink|upper, shuffle* (the) cards
