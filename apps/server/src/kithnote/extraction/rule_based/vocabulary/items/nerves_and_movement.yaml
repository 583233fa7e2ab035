statement:
  tremor:
    - tremor, tremors, tremulous, shaky, shakey, shakier, shakiness, shaking, tremble*, trembly
    - the shakes, jittery, hand|hands ... shake|shakes|shook, quiver*, pill rolling
  stiffness:
    - stiff, stiffer, stiffness, rigid, rigidity, cogwheel*, stiffened, seized|locked up, contracture*
  slow_movement:
    - bradykinesia, bradykinetic, move*|movement|movements|walk* + slow|slowly|slower, slow motion
    - slowed (right|way) down, slowness, snail|molasses|treacle, very|really|so|and slow, slow and
    - slower than usual|normal, slower today, off period|periods|time|spell, wearing off
  gait_freezing:
    - froze (up), freezes, freezing (up) episode|episodes|spell|spells|in|at|of|when|more|again|a
    - feet|foot ... stuck|glued|stick|sticking|frozen|rooted to, feet ... stuck|glued|froze, fog episode*
    - $keep|gait|some|more|no|of freezing, $get stuck in|at ... doorway|doorways|door|hall, a freeze
    - feet would not move|go, not get $possessive feet (to) moving|move|going, frozen in|on|to
  dyskinesia:
    - dyskinesia, dyskinesias, dyskinetic, involuntary|jerky|uncontrolled|wiggly|extra movement|movements
    - writhing, jerking, wriggling, wiggly, squirming, flailing, chorea, twitch*, head bobbing
  unsteady_gait:
    - unsteady, unsteadiness, wobbly, wobblier, wobble*, off balance, stagger*, teeter*, totter*, tottery
    - balance + poor|off|bad|worse|problem|problems|trouble|issues|terrible, ataxia, ataxic, doddery
    - not (very|too|so) steady, shuffle*, sway*, lurch*, veer*, shaky|unstable on $possessive feet|legs
    - furniture walking|surfing, holding|grabbing|hanging (on) (onto|to) the furniture|walls|wall
    - gait + unstable|impaired|poor, walking like ... drunk, $keep losing $possessive balance, imbalance
  numbness:
    - numb, numbness, tingle*, tingly, pins and|n needles, paresthesia, paraesthesia, neuropathy
    - not feel $possessive ($side) $body, no|lost|losing (the|all) feeling|sensation, loss of sensation
    - $arm|$foot|$leg (keeps|has|is) fell|falling|going|went|gone (to) asleep|sleep|dead
  slurred_speech:
    - slur*, dysarthria, dysarthric, garbled, sounds|talking|sounded|speaking (like) ($pronoun) (is) drunk
    - speech|words|talking|speaking + mushy|jumbled|thick|unclear|unintelligible|scrambled|mangled
    - speech ... funny|weird|strange|off|odd|wrong|muddled, words ... coming|came|come out ... wrong|funny
    - words ... not (coming|come) out right|properly, suddenly ... not speak|talk, not speak|talk properly
  soft_speech:
    - voice|speech + soft|softer|quiet|quieter|faint|weak|weaker|low|fading, hypophonia, hypophonic
    - whisper*, speak*|talk*|spoke ($degree) softly|quietly, $hardly hear $object, mumble*
  facial_droop:
    - face|facial|mouth|smile|lip|cheek|eyelid + droop*|droopy|sag*|lopsided|crooked|uneven|wonky|twisted
    - face|mouth|smile ... dropped|fallen|slack|melting|melted|slid|slipped, facial asymmetry|palsy
    - side|half|corner|unilateral of $possessive face|mouth ... down|hanging|dropping|lower|frozen
    - side|half|corner|unilateral of $possessive face|mouth ... not move|moving|working
  one_sided_weakness:
    - hemiparesis, hemiplegia, unilateral + weak|weakness|limp|paralyzed|paralysed|dead, arm|pronator drift
    - left|right|l|r side|sided|arm|leg|hand|grip + weak|weaker|weakness|limp|floppy|useless|paralysis
    - left|right side|arm|leg|hand ... dead|paralyzed|paralysed|hanging|dragging|drifts|drops|heavy
    - not|$hardly lift|raise|move|use|moving|using $possessive|the left|right|unilateral, lue|rue weakness
    - not|$hardly lift|raise|move $possessive|$number arm, drag* $possessive|$number ($side) leg|foot
    - left|right side|arm|leg|hand ... not work|working|move|moving|lift, arm ... limp|floppy|dangling
    - not grip|squeeze|hold ... left|right hand, arm would|is|does not work|working|move|moving|lift
    - $number arm ... weak|drifts|drops|dropping
  drooling:
    - drool*, dribbling, slobber*, sialorrhea, saliva ... running|dripping|pooling, excess saliva
  vision_change:
    - blurry, blurred, blurriness, double vision, seeing|sees double|spots|floaters|halos|flashes, diplopia
    - vision|eyesight|sight + worse|fuzzy|cloudy|dim|hazy|loss|lost|change*|poor|gone|funny|dark|problems
    - can|could not|$hardly see well|properly|clearly|out|anything|straight, $trouble seeing, floaters
    - went|gone|going blind, visual change|changes|disturbance, flashing lights, curtain ... eye
  hearing_change:
    - hearing + worse|loss|muffled|lost|gone|poor|change*, ears|ear + ringing|buzzing|blocked|plugged
    - tinnitus, deaf, deafer, $trouble (of) hearing, can|could not hear, not hearing, sounds muffled

ignored:
  figures_of_speech:
    - shaking|shook $possessive head, shaking hands with, stiff drink|upper, shuffle* (the) cards
