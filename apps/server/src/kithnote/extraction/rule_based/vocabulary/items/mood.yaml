statement:
  confusion:
    - confused, confusion, disoriented, disorientated, disorientation, muddled, befuddled, bewildered
    - delirious, delirium, foggy, brain fog, in a fog|muddle|daze, dazed, incoherent, addled, loopy, ams
    - $link ($degree) mixed up, out of it, not making (any|much) sense, making no sense, not with it
    - talking|speaking nonsense|gibberish|rubbish, altered mental, mental status change|changes, spacey
    - not know|sure|tell|remember where $pronoun is|was|lives, no idea where|who|what, rambling
    - not know|tell (me) what|the day|year|month|time, not know who|me|us|my, not recognize
    - oriented (to) (self|person|name) only, oriented x1|x2, alert and oriented x1|x2, not oriented
    - $think (that) i am|was her|his, $think it is|was $number|morning|night|$weekday, mistook me
    - $think $pronoun is|was (still|back) at|in, away with the fairies, not all there, babbling
    - call* me (by) ... wrong|sister|mom name, mixing up, day and night mixed, doolally
  memory_lapse:
    - forgetful, forgetfulness, forgot, forget, forgets, forgetting, forgotten, amnesia, slipped ... mind
    - not remember|recall|remembering, no memory|recollection, misplace*, $keep losing $possessive
    - memory + worse|bad|poor|loss|slipping|lapse|lapses|problems|issues|going|terrible|shot
  word_finding_difficulty:
    - word finding, aphasia, aphasic, anomia, tip of $possessive tongue, wrong word|words, lost for words
    - not|$trouble ... find*|get*|think*|remember*|come ... word|words, search*|grope*|fish* for ... word|words
    - not|$trouble ... get*|think*|find* ... name|names of|for, losing|mixing|lost (up) ($possessive) words
    - $trouble for|with ($possessive) words, words would not come, not name, not ... what ... is|was called
  repetitive_questions:
    - same question|questions|thing|story|stories, repeat* $reflexive|questions, repetitive, perseverate*
    - $keep (on) asking|repeating, ask* ... over and over, ask* ... again and again|$number
    - ask* ... $number|dozen|million|several|many times|x, ask* ... repeatedly|constantly, repeatedly ask*
    - ask* ... every (few|$number) minute|min
  poor_concentration:
    - not|$trouble (to) (seem) (to) concentrate*|focus*, concentration|attention + poor|short|no|shot|bad
    - distracted, distractible, unfocused, inattentive, scattered, zoning|spacing|zoned|spaced out
    - not|$trouble (to) follow* ... conversation|show|plot|program|story|instructions|directions|tv|recipe
    - not $keep $possessive mind|attention on, lose|loses|losing|lost ... train|thread, mind ... wander*
    - not pay|paying attention, not stay on task
  hallucinations:
    - hallucinate*, hallucination, hallucinations, seeing|sees|hearing|hears things|voices|people
    - seeing|sees|saw ... children|bugs|spiders|animals|cats|snakes|ghosts|shadows|insects|rats|strangers
    - seeing|sees (a|little) man|men|woman|kids|girl|boy|cat|dog|dogs|figure|figures|someone|mice|ants
    - who|that|which is|are|was|were not (really|actually) there, nobody|nothing (is|was) there
    - talk*|chat*|see*|saw ... dead|late|invisible|imaginary, picking at the air, talk* to ... empty
    - $say|$think there is|are|was|were ... man|people|children|bugs|spiders|someone|woman|kids in|on|under
  delusions:
    - delusion, delusions, delusional, paranoid, paranoia, suspicious, accuse*, accusations, impostor
    - $think|$say ... stealing|stole|stolen|spying|poisoning|poisoned|plotting|cheating|affair|robbed
    - $think|$say (that) i|we|they ... steal*|stole|stolen|spying|poison*|plotting|cheating|affair|kill
    - $think ... broke|breaking|broken in|into, out to get $object, being watched|followed|poisoned|held
    - $think ... watching|following|after $object, $think (i|we|they) ... took|taking|taken ... money|purse
  agitation:
    - agitated, agitation, restless, restlessness, pacing, paced, fidget*, fidgety, antsy, unsettled
    - worked|wound|riled|keyed|het up, not settle, not sit|keep|stay still, not calm (down), frantic
    - wringing $possessive hands, pulling|picking|tugging at $possessive|the $clothes|sheets|blanket|tubing
    - in a (right|real) state, meltdown, climbing the walls, calling out, distressed, beside $reflexive
  aggression:
    - aggressive, aggression, combative, is|was|got|became|getting|turned violent, lash* out, belligerent
    - hit|hits|hitting|slap*|punch*|kick*|bit|shove*|pushed|pinch*|scratched|smacked|struck (at) me|us|staff
    - hit|hitting|slap*|punch*|kick*|bit|shove*|pushed|pinch*|struck|grabbed the|her|his|a $staff|neighbor
    - took a swing, swung|swinging|swore|swearing|cursed|cursing|cussed|spat|spit|lunged ... at, abusive
    - yell*|scream*|shout* (and) (swearing|cursing) at, threw|throwing ... at|across, throwing things
    - threaten* me|us|the|staff, threaten*|try* to hit|bite|kick|punch|slap, hostile, striking out
    - hitting|kicking|biting|yelling|screaming and hitting|kicking|biting|yelling|screaming|swearing
    - grabbed my, raised $possessive fist|hand|cane
  sundowning:
    - sundown*, sundowner, sundowners, sun downing, witching hour, evening|dusk confusion|agitation
    - as|when|once (the) sun goes|went|sets|set down, as|when|once it $get|started (getting) dark
  wandering:
    - wander*, roam*, exit seeking, try* to leave|escape, try* to get out the|of (the) (front) door|house
    - walking the halls|hallways|house|corridors, try*|rattling (all) the (front) door|doors
  care_refusal:
    - $refuse|resist*|fought|fighting ... shower*|bath|bathe*|wash*|care|help|dress*|change*|shave*|teeth
    - would not (take|have|get) (in) (a|the|her|his) shower|bath|bathe|wash|dressed|changed|shave|washed
    - not let|allow me|us|anyone|anybody|staff|them, not let|allow the|her|his $staff, uncooperative
    - $refuse ... walker|cane|oxygen|cpap|therapy|physio|exercises|vitals|weighed|appointment|stockings
    - would not use|wear|do $possessive|the walker|cane|oxygen|cpap|exercises|hearing|stockings, resistive
    - shower|bath|care $refuse, noncompliant, non compliant, not cooperate*, resistant to care
  disinhibition:
    - inappropriate, inappropriately, disinhibited, disinhibition, lewd, groped, groping, no filter, naked
    - expose* $reflexive, flashed the|a|her, strip* off|down|naked, masturbate*, made a pass, propositioned
    - rude|sexual|crude|vulgar|racist|dirty|offensive remark|remarks|comment|comments|jokes|things|advances
    - dropped|pulled (down) $possessive trousers|pants, undress* in public|front|the
    - took|taking (off) (all) $possessive $clothes|top (off) in front|public|the
  hoarding:
    - hoard*, stash*, squirrel* ... away, stockpile*, rummage*, hiding|hid|hides ... things|$food|money|mail
    - hiding|hid|hides|stuffing|collecting ... tissues|napkins|spoons|cutlery|purse|keys|packets|rolls
    - hidden|stuffed|tucked in|under|inside $possessive|the drawer|drawers|pillow|mattress|closet|purse|bed
  anxiety:
    - anxious, anxiety, nervous, nervy, worried, worrying, worries, fret*, fretful, panic, panicky
    - panicked, panicking, on edge, scared, frightened, afraid, fearful, terrified, uneasy, apprehensive
    - tense, stressed, jumpy, clingy, freak* out, bundle|bag of nerves, need* ... reassurance, shaken up
  low_mood:
    - sad, sadder, sadness, depressed, tearful, teary, weepy, weeping, wept, cry*, sobbing, sobbed, tears
    - $feel|seem*|been|bit|very|really|pretty|so|quite|somewhat|little down|blue, down in the dumps|mouth
    - $feel|seem* (a) ($degree) low, low|down|bad|poor in ($reflexive) mood|spirits, low mood|spirits
    - mood|spirits ... low|down|flat|dark, miserable, gloomy, glum, unhappy, not happy, hopeless, mope*
    - despondent, heartbroken, melancholy, grieving, worthless, a burden, $link ($degree) upset, morose
    - $pronoun is|was down today|all|about, depression ... worse|bad|back, the blues, downhearted
  irritability:
    - irritable, irritability, irritated, grumpy, cranky, grouchy, crabby, snappy, snippy, testy, tetchy
    - snap* at, short tempered|fuse|with, bit|biting my|our head|heads off, angry, cross with, moody, ratty
    - bad|foul|rotten|terrible|awful mood, in a mood, ornery, cantankerous, frustrated, annoyed, stroppy
    - lost $possessive temper, furious, mad at, impatient, argumentative, prickly, crotchety, touchy
  apathy:
    - apathy, apathetic, withdrawn, disengaged, unmotivated, uninterested, disinterested, indifferent
    - no|lost|losing|little|zero (all) interest|motivation, not interested, flat affect, not be bothered
    - not want|wanting to do|see|talk (to) anything|anyone|anybody, not care about, shut down, subdued
    - stare* at|into|out (the) wall|space|window|nothing|ceiling, just sat|sits|sitting there, isolating
    - would|want|$refuse not|to get out of bed, stayed in bed|$possessive (room) all, $keep to $reflexive
    - not engage*|join*, $hardly spoke|talked|talking, $hardly said a|$number word|words
  loneliness:
    - lonely, lonelier, loneliness, lonesome, $feel (so|all|very) alone|isolated|abandoned|forgotten
    - nobody (ever) visits|comes|calls|cares (round|over|by), $feel all on $possessive own, misses
    - nobody to talk to, missing $possessive $spouse|friends|$relative
  mood_swings:
    - mood swing|swings, labile, lability, mood|moods|emotions ... up and down, emotional rollercoaster
    - mood|moods|emotions ... all over, $number minute|moment|second ... ... the next, jekyll
    - mood|moods ... changing|flip*|swinging|switch*|rollercoaster, from laughing|happy|sweet to
  suicidal_thoughts:
    - suicidal, suicide, si, want*|ready|wish* to die, wish* $pronoun (was|were) dead, better off dead
    - not want to live|exist, not want to be here|alive|around anymore|any, not want to go on|wake
    - wish*|hope*|pray* (that) $pronoun ... not|never wake (up), wish* $pronoun could|would (just) die
    - life ... not worth, no point|reason (in|to) living|live|going, self harm*, better off without $object
    - nothing (left) to live for, tired of living, want* to be dead, want* it (all) to end|be, wants out
  good_mood:
    - happy, happier, cheerful, cheery, chipper, upbeat, content, contented, calm, calmer, relaxed, jolly
    - good|great|lovely|wonderful|better|high|fine|bright|pleasant|fantastic|best mood|spirits, chirpy
    - mood|spirits ($link) ($degree) good|great|better|up|bright|lovely|stable, smiling, smiled, smiles
    - laughing, laughed, joking, joked, giggling, pleasant, peaceful, perky, in good|great form, smiley
    - delighted, thrilled, beaming, over the moon, enjoyed $reflexive, lit up, bubbly, chuffed
  normal_alertness:
    - alert, lucid, clear headed|minded, clearheaded, coherent, oriented, on the ball, switched on
    - $link|very|really|pretty|mentally|so|quite sharp, sharp as|today|and, sharper, bright eyed
    - $link|very|really|more|and|quite|totally with it, mind|head|thinking ($link) ($degree) clear|clearer
    - knew who|everyone|everybody|where|what|me|us, clear as a bell, bright as a button, all there

severe:
  suicidal_thoughts:
    - kill*|hang*|shoot*|drown*|top|off|harm* herself|himself|myself|themselves, end* it all|tonight|today
    - end*|$take $possessive|my (own) life, going|want*|plan*|ready|threaten* to end it|things
    - suicide note|plan|attempt, attempt*|commit* suicide, slit*|slash*|cut* $possessive|my wrists
    - going|want*|plan*|threaten* to take|swallow all ... $medication, going|plan*|threaten* to overdose
    - going|want*|plan*|threaten*|try* to hurt herself|himself|myself, threaten*|going to jump
    - thinking about|of ending it|things, goodbye note|letter|letters

ignored:
  other_meanings:
    - happy birthday|new|holidays|christmas|thanksgiving|hour|to, life|medical|medic alert, far cry
    - forgot|forget to mention|say|add|log|tell|write|note|send|record, before i forget, not forget
    - sharp pain|pains|stabbing, sharp and stabbing, skin tears, happy tears, tears of joy|laughter
    - cried laughing, laughed until|till $pronoun cried, crying out loud, suspicious mole|spot|lump
    - alert button|pendant|necklace|bracelet, skin|eye|eyes ... irritated|angry|weeping|weepy, i am afraid
    - wound|leg|legs|sore ... weeping|angry, to calm, calm $object, near misses
