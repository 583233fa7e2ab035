statement:
  confusion:
    - confused, confusion, disoriented, disorientated, disorientation, muddled, befuddled
    - bewildered, delirious, delirium, foggy, brain fog, in a fog|muddle|daze, dazed, incoherent
    - addled, loopy, ams, $link ($degree) mixed up, out of it, not making (any|much) sense
    - making no sense, not with it, talking|speaking nonsense|gibberish|rubbish, altered mental
    - mental status change|changes, spacey, not know|sure|tell|remember where $pronoun is|was|lives
    - no idea where|who|what, rambling, not know|tell (me) what|the day|year|month|time
    - not know who|me|us|my, not recognize, oriented (to) (self|person|name) only, oriented x1|x2
    - alert and oriented x1|x2, not oriented, $think (that) i am|was her|his
    - $think it is|was $number|morning|night|$weekday, mistook me
    - $think $pronoun is|was (still|back) at|in, away with the fairies, not all there, babbling
    - call* me (by) ... wrong|sister|mom name, mixing up, day and night mixed, doolally
    - put ... in the fridge|freezer|oven|dishwasher|microwave instead, not figure|work out how
    - not know how to use
    - put $possessive|the kettle|keys|shoes|purse|remote|phone|glass|slippers|wallet in the fridge|freezer|oven
    - dressed|ready|leaving|late|go for|to work|school at|again
    - ask*|look*|call* for $possessive (dead|late) mom|dad|parents, lost in $possessive own
    - not find $possessive (own) bedroom|room|way, not find the bathroom|toilet|kitchen
    - $think it is|was christmas|summer|time, $think ... still alive, back in the $number s
    - all at sea, at sixes, not know $possessive own, not know what is|was going|happening
    - not (seem) (to) understand, in another world, made no sense, not make (any) sense
    - fuzzy headed, $be|seems|seemed (a) ($degree) vague, mind|head|thinking ... fuzzy|hazy
    - discombobulated, befogged, not know (who) i am|was, in a world of $possessive own
    - lost the plot, $think (that) $pronoun is|was $number
  memory_lapse:
    - forgetful, forgetfulness, forgot, forget, forgets, forgetting, forgotten, amnesia
    - slipped ... mind, not remember|recall|remembering, no memory|recollection, misplace*
    - $keep losing $possessive
    - memory + worse|bad|poor|loss|slipping|lapse|lapses|problems|issues|going|terrible|shot
    - lost $possessive keys|purse|wallet|glass, blanked|blanking on, drew a blank, like a sieve
    - in $number ear and out, no idea (that) $pronoun|i|we had
    - not know (that) $pronoun had (already), senior moment, gone (clean) out of $possessive head
    - forgot|forget|forgotten (that) $pronoun had (already|just) (had|eaten) $meal
    - not remember (that) $pronoun had (had|eaten) $meal, not remember having|eating $meal
  word_finding_difficulty:
    - word finding, aphasia, aphasic, anomia, tip of $possessive tongue, wrong word|words
    - lost for words, not|$trouble ... find*|get*|think*|remember*|come ... word|words
    - search*|grope*|fish* for ... word|words
    - not|$trouble ... get*|think*|find* ... name|names of|for
    - losing|mixing|lost (up) ($possessive) words, $trouble for|with ($possessive) words
    - words would not come, not name, not ... what ... is|was called
    - thingy|thingamajig|whatsit|whatchamacallit|doohickey
    - not get $possessive|the words|sentence out, words ... escape*|stuck|gone
    - stumble* over ($possessive) words, trail* off mid, not think what
  repetitive_questions:
    - same question|questions|thing|story|stories, repeat* $reflexive|questions, repetitive
    - perseverate*, $keep (on) asking|repeating, ask* ... over and over
    - ask* ... again and again|$number, ask* ... $number|dozen|million|several|many times|x
    - ask* ... repeatedly|constantly, repeatedly ask*, ask* ... every (few|$number) minute|min
    - ask* (me) what|when|where|if|who|why ... $number|dozen|million times, ask* (me) $number times
    - on a loop, on repeat, broken|stuck record, $number th time
    - ask* ... all day|morning|afternoon|evening, same ... over and over, same ... again and again
    - umpteen|umpteenth|hundredth times|time
  poor_concentration:
    - not|$trouble (to) (seem) (to) concentrate*|focus*
    - concentration|attention + poor|short|no|shot|bad, distracted, distractible, unfocused
    - inattentive, scattered, zoning|spacing|zoned|spaced out
    - not|$trouble (to) follow* ... conversation|show|plot|program|story|instructions|directions|tv|recipe
    - not $keep $possessive mind|attention on, lose|loses|losing|lost ... train|thread
    - mind ... wander*, not pay|paying attention, not stay on task, attention span
    - lose*|lost track of the, same page|line|paragraph, mind ... drift*|elsewhere, not settle to
    - not stick with|to|at anything, not (even) get through a|the page|show|chapter|program
    - not keep up with the
  hallucinations:
    - hallucinate*, hallucination, hallucinations, seeing|sees|hearing|hears things|voices|people
    - seeing|sees|saw ... children|bugs|spiders|animals|cats|snakes|ghosts|shadows|insects|rats|strangers
    - seeing|sees (a|little) man|men|woman|kids|girl|boy|cat|dog|dogs|figure|figures|someone|mice|ants
    - who|that|which is|are|was|were not (really|actually) there, nobody|nothing (is|was) there
    - talk*|chat*|see*|saw ... dead|late|invisible|imaginary, picking at the air, talk* to ... empty
    - $say|$think there is|are|was|were ... man|people|children|bugs|spiders|someone|woman|kids in|on|under
    - hearing|hears|heard ... that is|are|was|were not
    - seeing|sees|saw ... that|who is|are|was|were not
    - talk*|wave*|chat* to|at (the) nobody|wall|air, picking|plucking|grabbing ... out of the air
    - sees|seeing ... in the corner, $say|$think ... bugs|ants|spiders|snakes|worms ... crawling
    - hears|hearing ... knocking|singing|whispering|children
    - people|man|children|kids|woman|strangers in $possessive|the room|closet|bedroom|wardrobe|walls again
    - snakes|spiders|bugs|rats|insects|worms in|on|under the|$possessive bed|walls|wall|ceiling|blanket
  delusions:
    - delusion, delusions, delusional, paranoid, paranoia, suspicious, accuse*, accusations
    - impostor
    - $think|$say ... stealing|stole|stolen|spying|poisoning|poisoned|plotting|cheating|affair|robbed
    - $think|$say (that) i|we|they ... steal*|stole|stolen|spying|poison*|plotting|cheating|affair|kill
    - $think ... broke|breaking|broken in|into, out to get $object
    - being watched|followed|poisoned|held, $think ... watching|following|after $object
    - $think (i|we|they) ... took|taking|taken ... money|purse
    - $think the|her|his $staff|$acquaintance|$relative took|takes|taking|hid|is|are (stealing|spying)
    - $think ... not $possessive (real) house|home|husband|wife
    - $say|$think (that) people|someone|somebody|they ... coming|breaking|getting|sneaking in
    - $think ... bugged|tapped|cameras|fbi|government
    - $think|$say (i|we|they) ... trying to kill|poison|hurt|rob|steal, called me a thief
    - conspiracy, $think ... kidnapped|prisoner
  agitation:
    - agitated, agitation, restless, restlessness, pacing, paced, fidget*, fidgety, antsy, unsettled
    - worked|wound|riled|keyed|het up, not settle, not sit|keep|stay still, not calm (down), frantic
    - wringing $possessive hands
    - pulling|picking|tugging at $possessive|the $clothes|sheets|blanket|tubing
    - in a (right|real) state, meltdown, climbing the walls, calling out, distressed
    - beside $reflexive, up and down (out) of|from $possessive chair|seat
    - in a tizzy|flap|tizz|lather, caged animal|tiger|lion, ants in $possessive pants
    - $keep (on) trying to get|climb|stand up|out, pull* at|out $possessive iv|lines|catheter|tube
    - hot tin|bricks, inconsolable
  aggression:
    - aggressive, aggression, combative, is|was|got|became|getting|turned violent, lash* out
    - belligerent
    - hit|hits|hitting|slap*|punch*|kick*|bit|shove*|pushed|pinch*|scratched|smacked|struck (at) me|us|staff
    - hit|hitting|slap*|punch*|kick*|bit|shove*|pushed|pinch*|struck|grabbed the|her|his|a $staff|neighbor
    - took a swing, swung|swinging|swore|swearing|cursed|cursing|cussed|spat|spit|lunged ... at
    - abusive, yell*|scream*|shout* (and) (swearing|cursing) at, threw|throwing ... at|across
    - throwing things, threaten* me|us|the|staff, threaten*|try* to hit|bite|kick|punch|slap
    - hostile, striking out
    - hitting|kicking|biting|yelling|screaming and hitting|kicking|biting|yelling|screaming|swearing
    - grabbed my, raised $possessive fist|hand|cane, got|getting|became|turned physical|nasty
    - swearing|cursing|spitting|scratching and kicking|hitting|yelling|shouting|spitting
    - called|calling me|us ($degree) (horrible|awful|terrible|nasty) names
    - punched|kicked|thumped the wall|door|table, cussed|cursed (me|us) out, went for me
    - threw $possessive|a|the plate|cup|cane|food|remote|tray|shoe|walker
    - whacked|walloped|clobbered|thumped|elbowed|attacked|swatted (at) me|us|the, pulled my hair
    - shook $possessive fist
  sundowning:
    - sundown*, sundowner, sundowners, sun downing, witching hour, evening|dusk confusion|agitation
    - as|when|once (the) sun goes|went|sets|set down, as|when|once it $get|started (getting) dark
    - late afternoon|day restlessness|agitation|confusion, evening restlessness|jitters|crazies
    - every evening|afternoon ... agitated|confused|restless
    - agitated|confused|restless ... at dusk|sunset|nightfall
  wandering:
    - wander*, roam*, exit seeking, try* to leave|escape
    - try* to get out the|of (the) (front) door|house, walking the halls|hallways|house|corridors
    - try*|rattling (all) the (front) door|doors, $keep going|heading to|for the (front) door
    - found $object in the garage|yard|garden|driveway|hall|hallway at, up and about at $number am
    - prowling, walking around (the) (house) all night, room to room, into other ... rooms
  care_refusal:
    - $refuse|resist*|fought|fighting ... shower*|bath|bathe*|wash*|care|help|dress*|change*|shave*|teeth
    - would not (take|have|get) (in) (a|the|her|his) shower|bath|bathe|wash|dressed|changed|shave|washed
    - not let|allow me|us|anyone|anybody|staff|them, not let|allow the|her|his $staff, uncooperative
    - $refuse ... walker|cane|oxygen|cpap|therapy|physio|exercises|vitals|weighed|appointment|stockings
    - would not use|wear|do $possessive|the walker|cane|oxygen|cpap|exercises|hearing|stockings
    - resistive, shower|bath|care $refuse, noncompliant, non compliant, not cooperate*
    - resistant to care, would not let ... near|touch|help|wash|change
    - said no to ~ bath|shower|wash|help|care, sent the $staff away|packing|home
    - told the $staff to leave|go|get, push* my hand|hands away
    - would not (go|get) near the shower|bath|tub, would not be washed|changed|helped|moved
    - not (want|having) (a|her|his|to) shower|bath|bathe|wash
    - battle|fight ... shower|bath|wash|dressed, would not brush|change
  disinhibition:
    - inappropriate, inappropriately, disinhibited, disinhibition, lewd, groped, groping, no filter
    - naked, expose* $reflexive, flashed the|a|her, strip* off|down|naked, masturbate*, made a pass
    - propositioned
    - rude|sexual|crude|vulgar|racist|dirty|offensive remark|remarks|comment|comments|jokes|things|advances
    - dropped|pulled (down) $possessive trousers|pants, undress* in public|front|the
    - took|taking (off) (all) $possessive $clothes|top (off) in front|public|the
    - said|saying ... rude|crude|filthy|vulgar|sexual
    - grabbed|pinched|patted|touched|slapped the|her|his|my ($staff) bottom|bum|butt|breast|breasts
    - try* to kiss, touching|playing (with) $reflexive, called ... fat|ugly, flirting with
    - hitting on the, stripped
  hoarding:
    - hoard*, stash*, squirrel* ... away, stockpile*, rummage*
    - hiding|hid|hides ... things|$food|money|mail
    - hiding|hid|hides|stuffing|collecting ... tissues|napkins|spoons|cutlery|purse|keys|packets|rolls
    - hidden|stuffed|tucked in|under|inside $possessive|the drawer|drawers|pillow|mattress|closet|purse|bed
    - found ... napkins|tissues|packets|food|rolls|spoons|cutlery|sandwiches in|under $possessive purse|drawer|drawers|bed|pillow|handbag|pockets
    - stuffing|tucking|hiding|putting ... in|under|into $possessive drawer|drawers|pockets|mattress|pillow|handbag|purse|bra
    - not throw (anything|them|it) away|out, not let me throw, piles of ... newspapers|mail|junk
    - pack rat, saving every
  anxiety:
    - anxious, anxiety, nervous, nervy, worried, worrying, worries, fret*, fretful, panic, panicky
    - panicked, panicking, on edge, scared, frightened, afraid, fearful, terrified, uneasy
    - apprehensive, tense, stressed, jumpy, clingy, freak* out, bundle|bag of nerves
    - need* ... reassurance, shaken up, follows|following|shadowing me (everywhere|around), in knots
    - butterflies, the jitters, nerves ... bad|shot|frayed, $keep checking the locks|door|doors
    - dreading, stewing, in a panic, worried sick, a (nervous) wreck, overwhelmed
  low_mood:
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
    - bawling, had a weep, discouraged, $feel useless|empty, despair*
  irritability:
    - irritable, irritability, irritated, grumpy, cranky, grouchy, crabby, snappy, snippy, testy
    - tetchy, snap* at, short tempered|fuse|with, bit|biting my|our head|heads off, angry
    - cross with, moody, ratty, bad|foul|rotten|terrible|awful mood, in a mood, ornery, cantankerous
    - frustrated, annoyed, stroppy, lost $possessive temper, furious, mad at, impatient
    - argumentative, prickly, crotchety, touchy, bear with a sore head, like a bear
    - wrong side of (the) bed, everything annoys|irritates|bothers, grump, grumble*
    - bark*|growl*|snarl* at, got the hump, in a strop|huff|snit, narky, shirty, sharp with
    - flew off the handle, nothing i do|did is|was right, jumped down my throat, picking fights
    - sour mood, curt, pissy, $link ($degree) cross|mean|mad
  apathy:
    - apathy, apathetic, withdrawn, disengaged, unmotivated, uninterested, disinterested
    - indifferent, no|lost|losing|little|zero (all) interest|motivation, not interested, flat affect
    - not be bothered, not want|wanting to do|see|talk (to) anything|anyone|anybody, not care about
    - shut down, subdued, stare* at|into|out (the) wall|space|window|nothing|ceiling
    - just sat|sits|sitting there, isolating, would|did|does not (want) (to) get out of bed
    - $refuse to get out of bed, stayed in bed|$possessive (room) all, $keep to $reflexive
    - not engage*|join*, $hardly spoke|talked|talking, $hardly said a|$number word|words
    - not care less, just sits|sat|lies|lay in, into $possessive shell
    - $hardly says|saying|speaks|talks (a) (word), checked out
    - gave|given up on ($possessive) (puzzles|knitting|reading|crossword|everything)
    - not (even) want to go out|anywhere, nothing interests, no enthusiasm|initiative
    - not leave $possessive room, not come out of $possessive room, $link ($degree) quiet today|and
    - would not do anything, staring blankly, blank stare, turned ... face to the wall
    - not bother* with anything
  loneliness:
    - lonely, lonelier, loneliness, lonesome, $feel (so|all|very) alone|isolated|abandoned|forgotten
    - nobody (ever) visits|comes|calls|cares (round|over|by), $feel all on $possessive own, misses
    - nobody to talk to, missing $possessive $spouse|friends|$relative
    - wish* $pronoun had (some|more) company|visitors|someone, $pronoun has nobody|nothing (left)
    - house ... too|so quiet|empty, $feel (so|very) left out, $feel (so|very) cut off
    - starved for|of company, never sees anyone|anybody, not seen a soul
    - all $possessive friends are gone|dead, everyone has forgotten $object, is|been all alone
    - wish* ... visit* more
  mood_swings:
    - mood swing|swings, labile, lability, mood|moods|emotions ... up and down
    - emotional rollercoaster, mood|moods|emotions ... all over
    - $number minute|moment|second ($comma) ... the next, jekyll
    - mood|moods ... changing|flip*|swinging|switch*|rollercoaster, from laughing|happy|sweet to
    - laughing|happy|fine|sweet|calm $number minute|moment|second ($comma) ... the next
    - laughing|happy|fine|sweet|calm $number minute|moment ($comma) ... tears|crying|angry|furious|sobbing the next
    - yo yo, emotional ups, ups and downs, blowing hot and cold, like flipping|flicking a switch
    - tears to laughter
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
    - lost the will to live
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
    - tickled pink, jovial, fits of laughter
  normal_alertness:
    - alert, lucid, clear headed|minded, clearheaded, coherent, oriented, on the ball, switched on
    - $link|very|really|pretty|mentally|so|quite sharp, sharp as|today|and, sharper, bright eyed
    - $link|very|really|more|and|quite|totally with it
    - mind|head|thinking ($link) ($degree) clear|clearer
    - knew who|everyone|everybody|where|what|me|us, clear as a bell, bright as a button, all there
    - like|to $possessive old self, recognize me|us|everyone, all $possessive marbles, firing on all
    - no flies on, remembered everything|everyone|all, followed the (whole) conversation
    - making (perfect|good) sense, quick as a whip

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
    - weather|sea|wind ... calm|miserable|gloomy
