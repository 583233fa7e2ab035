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
    - put $possessive|the kettle|keys|shoes|purse|remote|phone|glass|slippers|wallet in the
      fridge|freezer|oven
    - dressed|ready|leaving|late|go for|to work|school at|again
    - ask*|look*|call* for $possessive (dead|late) mom|dad|parents, lost in $possessive own
    - not find $possessive (own) bedroom|room|way, not find the bathroom|toilet|kitchen
    - $think it is|was christmas|summer|time, $think ... still alive, back in the $number s
    - all at sea, at sixes, not know $possessive own, not know what is|was going|happening
    - not (seem) (to) understand, in another world, made no sense, not make (any) sense
    - fuzzy headed, $be|seems|seemed (a) ($degree) vague, mind|head|thinking ... fuzzy|hazy
    - discombobulated, befogged, not know (who) i am|was, in a world of $possessive own
    - lost the plot, $think (that) $pronoun is|was $number
    - oriented (only) to self|person|name (and) (place) ($comma) but|and not, oriented only to
    - mental change|changes, altered mentation|mentality
    - got lost ... $toilet|bedroom|kitchen|house|hall|hallway
    - clothes|shirt|cardigan|pants|trousers|sweater on backwards, on back to front
    - not figure|work out what|where|who
    - use* the|a|$possessive remote|phone|fork|toothbrush|comb|razor|spoon as|to
      a|the|call|change|brush|eat
    - call* me (by) $possessive ... name, call* me mom|dad
    - $think i am|was ... $relative|$spouse|$staff|stranger|someone, ask* (me) who i am|was
    - ask* (me) where $pronoun is|was
    - $think $pronoun (still) has|had|needs|needed to go|get|pick|catch
    - want*|try* to go|get (dressed|ready) to|for work|school, $think $pronoun (still) works|lives
    - $think we are|were in|at|on, $think this is|was a|$possessive, $get ... mixed up
    - mixed|mixes ... up $sentence_end|$comma|again
    - $unable (to) work|operate the remote|phone|microwave|tv|kettle, not know what ... is|was for
    - $seem lost, not $possessive ... mentally, underwear|bra over $possessive, shoes on the wrong
    - not tracking, $unable (to) understand* simple|what|me|anything, out of $possessive head|mind
    - talking out of, want*|ask* to go home ... home|house, $pronoun|$person $get|$be turned around
    - $say|$think $pronoun has|had|needs|needed to (go) pick|collect|fetch|get (up) the
      kids|children|baby
    - ask* (me) where $possessive mom|dad|parents|$spouse is|are|was|were
    - not (seem) (to) know what to do with, not (seem) (to) know how to
    - not know|tell|state|give (me) the date|president
    - oriented to self|person|name (and) (place) only, cam (is) positive, reorient*, coming or going
    - not $get (a|any|much) sense|sensible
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
    - no idea ... had|was visited|been|called|come|here
    - not know (that) ... had visited|been|called|died, $unable (to) remember*|recall*|retain*
    - memory ... not good|great, memory ... fuzzy|foggy|awful|gone|failing|patchy|spotty
    - $lose track of (the) day|time|things, $keep losing things, $unable (to) place $object|me|who
    - deny* having eaten|had, insist*|swears $pronoun has|had not eaten|had|seen|taken
  word_finding_difficulty:
    - word finding, aphasia, aphasic, anomia, tip of $possessive tongue, wrong word|words
    - lost for words, search*|grope*|fish* for ... word|words
    - not|$trouble ... get*|think*|find* ... name|names of|for
    - losing|mixing|lost (up) ($possessive) words, $trouble for|with ($possessive) words
    - words would not come, not name, not ... what ... is|was called
    - thingy|thingamajig|whatsit|whatchamacallit|doohickey
    - not get $possessive|the words|sentence out, words ... escape*|stuck|gone
    - stumble* over ($possessive) words, trail* off mid, not think what
    - word|name would|did not come, $unable (to) finish* ($possessive|a) thought|thoughts
    - $unable (to) say* what $pronoun want*|mean*|meant, stuck for|on (a) word|words, $make up words
    - word salad, $unable (to) express* $reflexive
    - $unable ... find*|think*|remember*|$come ... word|words
    - $unable (to) $get the|$possessive (right) word|words, $lose the|a word|words
  repetitive_questions:
    - same question|questions|thing|story|stories, repeat* $reflexive|questions, repetitive
    - perseverate*, $keep (on) asking|repeating, ask* ... over and over
    - ask* ... again and again|$number, ask* ... $number|dozen|million|several|many times|x
    - ask* ... repeatedly|constantly, repeatedly ask*, ask* ... every (few|$number) minute|min
    - ask* (me) what|when|where|if|who|why ... $number|dozen|million times, ask* (me) $number times
    - on a loop, on repeat, broken|stuck record, $number th time
    - ask* ... all day|morning|afternoon|evening, same ... over and over, same ... again and again
    - umpteen|umpteenth|hundredth times|time, lot|lots|more|much (of) repeating|repetition
    - told|tells|telling|said|mentioned ... $number|several|dozen times
    - repeats|repeating everything|things|stories, $keep telling me the, looping
    - ask* ... all the time, ask* again ... minute later
  poor_concentration:
    - not|$trouble (to) (seem) (to) concentrate*|focus*
    - concentration|attention + poor|short|no|shot|bad, distracted, distractible, unfocused
    - inattentive, scattered, zoning|spacing|zoned|spaced out
    - not|$trouble (to) follow* ...
      conversation|show|plot|program|story|instructions|directions|tv|recipe
    - not $keep $possessive mind|attention on, lose|loses|losing|lost ... train|thread
    - mind ... wander*, not pay|paying attention, not stay on task, attention span
    - lose*|lost track of the, same page|line|paragraph, mind ... drift*|elsewhere, not settle to
    - not stick with|to|at anything, not (even) get through a|the page|show|chapter|program
    - not keep up with the, $lose $possessive place
    - $unable (to) $get through a|the page|show|chapter|program|book|movie
    - $unable (to) finish* a task|show|puzzle, sidetracked, $lose focus|concentration
    - $unable (to) follow* along, mind ... all over, tune* out, $unable (to) stay* focused
    - $keep losing $possessive train|thread|place|focus
  hallucinations:
    - hallucinate*, hallucination, hallucinations, seeing|sees|hearing|hears things|voices|people
    - seeing|sees|saw ...
      children|bugs|spiders|animals|cats|snakes|ghosts|shadows|insects|rats|strangers
    - seeing|sees (a|little)
      man|men|woman|kids|girl|boy|cat|dog|dogs|figure|figures|someone|mice|ants
    - who|that|which is|are|was|were not (really|actually) there, nobody|nothing (is|was) there
    - talk*|chat*|see*|saw ... dead|late|invisible|imaginary, picking at the air, talk* to ... empty
    - $say|$think there is|are|was|were ... man|people|children|bugs|spiders|someone|woman|kids
      in|on|under
    - hearing|hears|heard ... that is|are|was|were not
    - seeing|sees|saw ... that|who is|are|was|were not
    - talk*|wave*|chat* to|at (the) nobody|wall|air, picking|plucking|grabbing ... out of the air
    - sees|seeing ... in the corner, $say|$think ... bugs|ants|spiders|snakes|worms ... crawling
    - hears|hearing ... knocking|singing|whispering|children
    - people|man|children|kids|woman|strangers in $possessive|the room|closet|bedroom|wardrobe|walls
      again
    - snakes|spiders|bugs|rats|insects|worms in|on|under the|$possessive
      bed|walls|wall|ceiling|blanket
    - swat*|grab*|reach* at|for things|nothing|something ... air|there
    - sees|seeing|saw a|the ... in $possessive|the mirror
    - talk* to (the) people|someone|somebody ... not, talk* to $possessive reflection
    - ask* who ... man|woman|children|people ... is|are|was|were
    - $say ... man|woman|boy|girl|people|children|someone ... standing|sitting|hiding
    - smell* smoke|things that, visions, talk*|chat* to ... who died|passed
  delusions:
    - delusion, delusions, delusional, paranoid, paranoia, suspicious, accuse*, accusations
    - impostor
    - $think|$say ...
      stealing|stole|stolen|spying|poisoning|poisoned|plotting|cheating|affair|robbed
    - $think|$say (that) i|we|they ...
      steal*|stole|stolen|spying|poison*|plotting|cheating|affair|kill
    - $think ... broke|breaking|broken in|into, out to get $object
    - being watched|followed|poisoned|held, $think ... watching|following|after $object
    - $think (i|we|they) ... took|taking|taken ... money|purse
    - $think the|her|his $staff|$acquaintance|$relative took|takes|taking|hid|is|are
      (stealing|spying)
    - $think ... not $possessive (real) house|home|husband|wife
    - $say|$think (that) people|someone|somebody|they ... coming|breaking|getting|sneaking in
    - $think ... bugged|tapped|cameras|fbi|government
    - $think|$say (i|we|they) ... trying to kill|poison|hurt|rob|steal, called me a thief
    - conspiracy, $think ... kidnapped|prisoner
    - $think someone|somebody ... been in the|$possessive house|room
    - $think ... moving|hiding|taking $possessive things
    - $think|$say ... listening|spying (in) through|on|to, $think ... poison
    - $think|$say ... against $object, $think ... replaced|switched|fake
    - $think|$say ... after $possessive money|house, $think ... tv|television|radio ... talking|real
    - $think ... seeing another|someone, not trust me|us|anyone, $think we|i ... lock*|dump*|rid
    - $think ... talking about $object, barricade*
    - $be sure|positive (that) someone|somebody|people|they|i ...
      been|stole|stolen|stealing|took|taking|watching|broke
