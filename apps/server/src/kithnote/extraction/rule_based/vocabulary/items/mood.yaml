statement:
  anxiety:
    - anxious, anxiety, nervous, nervy, worried, worrying, worries, fret*, fretful, panic, panicky
    - panicked, panicking, on edge, scared, frightened, afraid, fearful, terrified, uneasy
    - apprehensive, tense, stressed, jumpy, clingy, freak* out, bundle|bag of nerves
    - need* ... reassurance, shaken up, follows|following|shadowing me (everywhere|around), in knots
    - butterflies, the jitters, nerves ... bad|shot|frayed, $keep checking the locks|door|doors
    - dreading, stewing, in a panic, worried sick, a (nervous) wreck, overwhelmed
    - something bad|terrible|awful is|was|will|might (going) (to) happen
    - not want (me) to (be) (left) alone|leave, not let me out of, $keep calling me, wound tight
    - on tenterhooks, jittery about, spooked, rattled, petrified, obsess*, het up about, uptight
    - fussing about|over, worrier, nervousness, nerves ... tore|torn|raw|terrible|$nagging
  low_mood:
    - $pronoun|$person|mood seem*|is|was (a) ($degree) flat $separator|$day_word|all|this
    - sad, sadder, sadness, depressed, tearful, teary, weepy, weeping, wept, cry*, sobbing, sobbed
    - tears, $feel|seem*|been|bit|very|really|pretty|so|quite|somewhat|little down|blue
    - down in the dumps|mouth, $feel|seem* (a) ($degree) low
    - low|down|bad|poor in ($reflexive) mood|spirits, low mood|spirits
    - mood|spirits ... low|down|flat|dark, miserable, gloomy, glum, unhappy, not happy, hopeless
    - mope*, despondent, heartbroken, melancholy, grieving, worthless, a burden
    - $link ($degree) upset, morose, $pronoun is|was down today|all|about
    - depression ... worse|bad|back, the blues, downhearted, what is the point
    - $pronoun is|was|has (been) (a) ($degree) low .|$comma|today|all|and|since|lately
    - in a funk|slump, not $possessive (usual) cheerful|happy|sunny|bubbly self, fed up
    - black cloud|dog, in the dumps|doldrums, dejected, welled|welling|teared|tearing up, broke down
    - bawling, had a weep, discouraged, $feel useless|empty, despair*, $say there is no point
    - $say $pronoun $feel low|down|blue|useless, not smile*, no joy|spark, sorry for $reflexive
    - flat today|all|and, forlorn, sombre, somber, sullen, downcast, in a dark place
    - given up $sentence_end|$comma|and, emotional, lost heart|hope, tearfulness
    - $pronoun|$person $be|has (been) (a) down lately|about|since, $say $pronoun is no use|good
    - $say $pronoun is useless|worthless, not see the point
  irritability:
    - irritable, irritability, irritated, grumpy, cranky, grouchy, crabby, snappy, snippy, testy
    - tetchy, snap* at, short tempered|fuse|with, bit|biting my|our head|heads off, angry
    - cross with, moody, ratty, bad|foul|rotten|terrible|awful mood, in a mood, ornery, cantankerous
    - frustrated, annoyed, stroppy, lost $possessive temper, furious, mad at, impatient
    - argumentative, prickly, crotchety, touchy, bear with a sore head, like a bear
    - wrong side of (the) bed, everything annoys|irritates|bothers, grump, grumble*
    - bark*|growl*|snarl* at, got the hump, in a strop|huff|snit, narky, shirty, sharp with
    - flew off the handle, nothing i do|did is|was right, jumped down my throat, picking fights
    - sour mood, curt, pissy, $link ($degree) cross|mean|mad, giving out all|to|about
    - in bad|terrible|awful|foul form, mardy, ill as a hornet|snake, crabbit, on $possessive nerves
    - nothing pleases|suits, find* fault, complain* about everything, snapped|snapping|snaps
    - blew up at, short fuse, fussy, grouch, huffy, sulk*, sulky, peevish, snarky
    - cross today|all|and, $get (so) mad|cross, in a temper, temper ... short|bad|flare*
    - argue* with|about, bicker*, pissed off, ticked off, fuming, livid
  apathy:
    - apathy, apathetic, withdrawn, disengaged, unmotivated, uninterested, disinterested
    - indifferent, no|lost|losing|little (all) interest|motivation, not interested, flat affect
    - not be bothered, not want|wanting to do|see|talk (to) anything|anyone|anybody, not care about
    - shut down, subdued, stare* at|into|out (the) wall|space|window|nothing|ceiling
    - just sat|sits|sitting there, isolating, would|did|does not (want) (to) get out of bed
    - $refuse to get out of bed, stayed in bed|$possessive (room) all, $keep to $reflexive
    - not engage*|join*, $hardly spoke|talked|talking, $hardly said a|$number word|words
    - not care less, just sits|sat|lies|lay in, into $possessive shell
    - $hardly says|saying|speaks|talks (a) (word), checked out
    - gave|given up on ($possessive) (puzzles|knitting|reading|crossword|everything)
    - not (even) want to go out|anywhere, nothing interests, no enthusiasm|initiative
    - not leave $possessive room, not come out of $possessive room, would not do anything
    - staring blankly, blank stare, turned ... face to the wall, not bother* with anything
    - not been|got|gotten out of bed all, affect ... flat|blunted, not want to get up|dressed
    - not want to ... see anyone|anybody, would not get up $sentence_end|$comma|today|and|or
    - $lose interest, no (get) (up) drive|spark|desire, stare* off|ahead, sits|sat ... staring
    - not (been) talking|speaking much, quieter than
    - not (been) answer* $possessive (friends) calls|phone
    - stopped doing|going|reading|watching|calling
    - not touch* $possessive knitting|puzzle|puzzles|book|crossword|paper, want* to be left alone
    - not participate*, $make no effort, not care anymore|what|if
    - would not talk|speak to anyone|anybody|me|us, would not come to the table|dining|activities
    - lies|lying|lay|sits|sitting (there) facing|staring, just lies|lying|lay there
    - $pronoun|$person $be|$seem|has ($link) (a) quiet today|and
  loneliness:
    - lonely, lonelier, loneliness, lonesome, $feel (so|all|very) alone|isolated|abandoned|forgotten
    - nobody (ever) visits|comes|calls|cares (round|over|by), $feel all on $possessive own, misses
    - nobody to talk to, missing $possessive $spouse|friends|$relative
    - wish* $pronoun had (some|more) company|visitors|someone, $pronoun has nobody|nothing (left)
    - house ... too|so quiet|empty, $feel (so|very) left out, $feel (so|very) cut off
    - starved for|of company, never sees anyone|anybody, not seen a soul
    - all $possessive friends are gone|dead, everyone has forgotten $object, is|been all alone
    - wish* ... visit* more, nobody (is) around, day are|is (so) long
    - wants|craves|needs (more) company, ask* why nobody, not see|seen anyone|anybody all|for|in
    - $feel cooped|trapped, isolated, pining, begged me (not) to stay|go|leave
    - nobody ... $come|visit* to see $object
  mood_swings:
    - mood swing|swings, labile, lability, mood|moods|emotions ... up and down
    - emotional rollercoaster, mood|moods|emotions ... all over, jekyll
    - mood|moods ... changing|flip*|swinging|switch*|rollercoaster, from laughing|happy|sweet to
    - laughing|happy|fine|sweet|calm $number minute|moment|second ($comma) ... the next
    - laughing|happy|fine|sweet|calm $number minute|moment ($comma) ...
      tears|crying|angry|furious|sobbing the next
    - yo yo, emotional ups, ups and downs, blowing hot and cold, like flipping|flicking a switch
    - tears to laughter, $number minute|moment|second ($comma) (and) (then) the next
    - up|ok|lovely|smiling|crying|angry|nice|cheerful $number minute|moment ($comma) ... the next
    - $number minute|moment $pronoun is ... the next
  suicidal_thoughts:
    - suicidal, suicide, si, want*|ready|wish* to die, wish* $pronoun (was|were) dead
    - better off dead, not want to live|exist, not want to be here|alive|around anymore|any
    - not want to go on|wake, wish*|hope*|pray* (that) $pronoun ... not|never wake (up)
    - wish* $pronoun could|would (just) die, life ... not worth
    - no point|reason (in|to) living|live|going, self harm*, better off without $object
    - nothing (left) to live for, tired of living, want* to be dead, want* it (all) to end|be
    - wants out
    - ask*|pray*|beg*|wish*|want* (for) (the) god|lord|jesus (to|would) (just) take $object
    - rather be dead, rather die, talk* about|of dying|suicide
    - talk* about|of ending it|things (all), wish* (that) it was (all) over, no will to live
    - want* to go to sleep and not|never wake, wish* i was|were dead, let $object|me die
    - lost the will to live, not want to wake up, better off if $pronoun was|were|is dead|gone
    - better (off) if $pronoun (just) died, had enough of living|life, done with living|life
    - wish* it would (all) (just) end|stop, lived too long, why ... still here|alive
    - not want to (be) (a) live|living, want* to (go) (and) join|be with $possessive late|dead
    - sick of living|life, pray* to die, no point (in) carrying|going on, hope* $pronoun dies
    - not care if $pronoun lives|dies, not see the point of|in living|life|going
  good_mood:
    - happy, happier, cheerful, cheery, chipper, upbeat, content, contented, calm, calmer, relaxed
    - jolly
    - good|great|lovely|wonderful|better|high|fine|bright|pleasant|fantastic|best mood|spirits
    - chirpy, mood|spirits ($link) ($degree) good|great|better|up|bright|lovely|stable, smiling
    - smiled, smiles, laughing, laughed, joking, joked, giggling, pleasant, peaceful, perky
    - in good|great form, smiley, delighted, thrilled, beaming, over the moon, enjoyed $reflexive
    - lit up, bubbly, chuffed, full of beans|life|fun|smiles|chat, on top|good|great form
    - cracking jokes, had a great|lovely|wonderful|good time|laugh, a delight|joy
    - sunny mood|disposition|self, had a ball|blast, grinning, chuckling, in stitches, at peace|ease
    - serene, pleased as punch, on cloud, good humor|humour|humored|humoured, twinkle in
    - tickled pink, jovial, fits of laughter, perk* ($object) (right) up, teasing, like old times
    - cheered up, brighter, brightened, all smiles, loved it|every|seeing|that
    - enjoyed it|the|seeing|that, had fun, chatty, talkative, sweet today|all|and, in fine fettle
    - playful, affectionate, settled and, excited, giggly, full of it, happiest
    - $pronoun $be whistling, giggles, heard|made|had $object laugh, $link sweet tonight|this|to
  normal_alertness:
    - alert, lucid, clear headed|minded, clearheaded, coherent, oriented, on the ball, switched on
    - $link|very|really|pretty|mentally|so|quite sharp, sharp as|today|and, sharper, bright eyed
    - $link|very|really|more|and|quite|totally with it
    - mind|head|thinking ($link) ($degree) clear|clearer
    - knew who|everyone|everybody|where|what|me|us, clear as a bell, bright as a button, all there
    - like|to $possessive old self, recognize me|us|everyone, all $possessive marbles, firing on all
    - no flies on, remembered everything|everyone|all, followed the (whole) conversation
    - making (perfect|good) sense, quick as a whip, knew the date|day|year|month, knew ... names
    - clear today|all|this, $pronoun $link ($link) clear|clearer $sentence_end|$comma|today|and
    - more present|engaged|awake|aware, held|had|carried (on) a real|proper|normal|full conversation
    - back to $reflexive, more like $reflexive, answer* ... appropriately

severe:
  suicidal_thoughts:
    - kill*|hang*|shoot*|drown*|top|off|harm* herself|himself|myself|themselves
    - end* it all|tonight|today, end*|$take $possessive|my (own) life
    - going|want*|plan*|ready|threaten* to end it|things, suicide note|plan|attempt
    - attempt*|commit* suicide, slit*|slash*|cut* $possessive|my wrists
    - going|want*|plan*|threaten* to take|swallow all ... $medication
    - going|plan*|threaten* to overdose
    - going|want*|plan*|threaten*|try* to hurt herself|himself|myself, threaten*|going to jump
    - thinking about|of ending it|things, goodbye note|letter|letters
    - drive*|jump*|throw* ... off a|the bridge|cliff|balcony|roof
    - walk*|step*|jump* in|into (front) (of) traffic
    - will|to jump|throw ($reflexive) out|off|from|under (of) the|a
      window|roof|balcony|bridge|train|bus
    - do $reflexive in, do away with $reflexive|myself, finish $reflexive off, put a bullet
    - blow $possessive|my brains, threaten*|plan*|contemplate* suicide, actively suicidal

ignored:
  other_meanings:
    - happy birthday|new|holidays|christmas|thanksgiving|hour, happy to help|report|say|do
    - life|medical|medic alert, far cry
    - forgot|forget to mention|say|add|log|tell|write|note|send|record, before i forget, not forget
    - sharp pain|pains|stabbing, sharp and stabbing, skin tears, happy tears, tears of joy|laughter
    - cried laughing, laughed until|till $pronoun cried, crying out loud, suspicious mole|spot|lump
    - alert button|pendant|necklace|bracelet, skin|eye|eyes ... irritated|angry|weeping|weepy
    - i am afraid, wound|leg|legs|sore ... weeping|angry, to calm, calm $object, near misses
    - tears|crying|angry|furious|sobbing the next, forgot my
    - weather|sea|wind ... calm|miserable|gloomy, a burden on nobody
    - happy|pleased with how|the|$possessive, car|van|truck|machine broke down
    - nothing (too) worrying, no worries, it|that|this|which is|was worrying|sad
    - words|pills|they|papers are|were all there
    - scared|frightened|worried|worries|scares|terrified|rattled me|us
    - forgot all about $possessive $body|pain|back
