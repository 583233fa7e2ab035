# Cues for clause limits, subjects, negation and modality.
# Within a group the longest match wins, so an `ignored` pattern cancels a shorter cue.

boundary:
  clause_start:
    - $subordinator, $pronoun, i, we, they, mine, so now|the|no|it|that
    - and|so it|that|there is|was|has, and (then) $day_word, and this|last $day_part, and $person
    - and my|our, and $determiner $third_party|$spouse $past_verb|$present_verb
    - my|our $third_party|$spouse|$person $past_verb|$present_verb|came
    - $person $past_verb|$present_verb
    - her|his ($side) $body|$vital|back|speech|breathing|appetite|mood|urine is|was|are|were|has
    - her|his ($side) $body|back hurts|hurt|aches|looks|look|feels|feel, and no|denies
    - presents|presenting|presented, and still, comes|brought in with|for, now with|has, hers
    - his is|was, and positive|complains|reports|endorses|admits, is|was brought in, complains of
    - $possessive $relative|$acquaintance|$pet $past_verb|$present_verb
  ignored:
    - all|nothing|everything but, now and then, like|than she|he, $say i
    - in|on|of|to her|his ($side) $body|$vital|back is|was|are|were|has|looks|look|feels|hurts
    - before|after|until then, who|that|which is|are|was|were not, $preposition $person is|was
    - no|not|never|without|or|and|also|still|$third_party|$pronoun|$person (further|new) complains
      of
    - deny* (any) complains of, and (again) $day_word (too) $sentence_end|$comma

# A second verb of the same subject, which no gap reaches past.
predicate:
  verb:
    - and had|has|got|went|ate|took|gave|fell|felt|did|slept|drank|said|says|refused|needed|made
    - and found|saw|put|kept|keeps|used|walked|sat|called|asked|skipped|missed|would|could|can|does

subject:
  person:
    - $person, my|our (poor|elderly|dear|old) $person, we, my $number year|years old $person, hers
  spouse:
    - $spouse, my $spouse
  pronoun:
    - $pronoun
  author:
    - i, my, mine, me, we are|were (all|both) ($degree) worried|exhausted|tired|scared|sad|upset
    - $feel ... myself, had|got|saw|took my (own), worried|wondering about|that|if, sad news
    - forgot to, it makes|made me
    - happy|glad|sad|sorry to cover|help|do|take|come|drive|hear|say|report|swap|pay
    - we had|would both be better
  third_party:
    - my|our (little|older|younger|best|own) $third_party, her|his $spouse
    - my $number year|years old, $person $relative|$acquaintance|$pet|$spouse
    - my $person|$spouse $relative|$acquaintance, my $relative|$acquaintance $person|$spouse
    - $possessive (own) mom|dad, $relative|$acquaintance|$pet|$staff
    - you $be|must|sound*|look*|seem*|poor, about your
  relative_pronoun:
    - who
  thing:
    - $thing $thing_verb, $person $thing $thing_verb, that|the|this bill $thing_verb

# Somebody else is the subject, but acts on or reports about the person.
care:
  action:
    - $give, notice*, note*, saw, see, found, find, spotted, heard, hear, check*, measure*, $say
    - $think, help*, fed, took|got|brought|put|drove|walked|had $object|$person|his, visit*, came
    - stopped|dropped|popped by|in|over|round, called, phoned, rang, mention*, forgot, missed
    - record*, observe*, changed, witnessed, him, with|for|to $person, was|is here, got $number
    - took|did|got the, sat|stayed with, picked $object, asked, tested, showered, read, mean, meant
    - typed, wrote, entered, recheck*, retook, redid
    - made|makes|making|knocked|tripped|wore|kept|woke $object|$person, weigh* $object|$person
    - beg*|coax*|remind*|hear*|understand*|caught $object|$person, make out, hearing, seeing, count*
    - listen*, assess*, palpate*, auscultate*
  ignored:
    - called in|out|off, came down with, $give|made|makes|making me|us

negation:
  before:
    - no, not, never, without, nor, neither, nil, free of|from, absence of, neg, ø, stopped|quit
    - none of, not (go|gone|been|get) (out) for|to|on, not (been|seem|appear|look) (to) (be) in
    - not think|believe (that) $pronoun|$person|it|there, no longer in
    - not look|seem|sound like $pronoun, nothing, not associated|accompanied with|by, no associated
    - would not say $pronoun is|was, not|never (once) (been) complain* about
    - no complaints|concerns|worries about, done with, no return|recurrence of
  before_list:
    - deny*, negative|neg for, no complaints|signs|reports|evidence|symptoms of, no complains of
    - deny* being in, negatives
  after:
    - gone (away), went away, resolved, cleared (up), stopped, subsided, disappeared, passed, none
    - denied, negative, absent, free, nil, broke, lifted, healed (up), not present|noted, no
    - settled (down), worn|wore off, ? no|nope|none|nah $sentence_end|$comma, not there
    - no more $sentence_end|$comma, neg, not|never returned|recurred, not|never $come back
    - not a|an issue|problem (anymore)
  ignored:
    - not only|just|sure|stop|stopping|quit|shake|believe|know|realize|as|unusual|surprised
    - not (been) (getting|gotten|got) (any|much) better|improving|improved|easing|helping|helped
    - not (yet|completely|really) gone|stopped|resolved|cleared|settled|healed|passed (away|down|up)
    - almost|nearly|mostly gone|resolved|cleared|healed (up), not get rid, not go|going away
    - no better|change|changes|relief|improvement|idea|wonder|doubt|wait|sorry|worse|reason|luck
    - never (been|seen|had) ($object) so|this|such, never stops|stopped, oh no, without warning
    - stopped by|in|over|at|for|to|and, not (been) this|so bad, not too|that bad, no i mean|meant
    - not (really) $eat|$drink|have (very|too|that) much, no sooner, not long after|before|ago
    - not dress|wash|feed|bathe|shower|shave|toilet|turn|walk|get|stand|transfer|do ... $reflexive
    - can|could not get|stand|walk|dress|wash|shower ... on $possessive own
    - not do any of, not help but, $meal|$food (is|was) all gone
    - no|without (any) trouble|problem|problems|difficulty (with)
      getting|walking|dressing|showering|eating|standing|transferring
    - can|could not ... without, can|could not ... than ... without
    - nothing makes|helps|eases|touches|relieves|stops|seems|works, not $make ... better
    - never (been|seen|had) ... this|so|such
    - no sign|signs of ... going|stopping|easing|improving|clearing|letting|healing
  prefix:
    - non

modality:
  # These reach to the end of the clause.
  condition:
    - if, unless, whether, in case ($pronoun|of), suppose ($pronoun), what about|if, in the event
    - do|does|did|should|could|can|would|will|shall $pronoun|i|we|you|anyone|$person
    - how much|many|often|long, how|when|what is|was|has|are|were|should|do|does|can|causes
    - watch|watching (out) for, look|looking out for, look for, monitor* for, eye on|out
    - risk of|for, at risk, prevent*, avoid*, so (that) $pronoun does|would|did not
    - make sure ($pronoun), hope* ($pronoun), can|could|may|might cause|make|lead
    - side effect|effects of|include, warned ... about|of
    - afraid|scared|fear|terrified|frightened|fearful of, read|reading|article|leaflet|video about
    - worried|worry|worries|nervous|anxious about (her|him) falling|choking|getting|having|another
    - dreamt|dreamed ($pronoun|i), pretend*, signs of ... are, as needed for, show|remind me
    - show|movie|episode|documentary|class|course|training about|where|on, tell me, hopefully
    - ask*|question* (me|us|her|him) about, we talked about, discussed, what to do
    - told me|us|her|him to, said|says to, rule out, ruled out, check*|test*|screen* ($object) for
    - teach*|taught|educate*|instruct*, history of, diagnosed with ... ago, known, prone to
    - tends to, mean|do|normal|ok|safe|common when|to, it normal|common|ok|safe for
    - read|heard that ... cause*, parameters, hold for, want* $possessive $vital
    - anything over|under|above|below, do when $pronoun
    - leaflet|label|pamphlet|insert lists|mentions|warns, which|that can cause*
    - allergic to ... $comma which, medication include|includes|list
    - surgical|medical|family|past|social history, can|could|may|might make you|them|people
    - do|does|can ... make you|them|people, going around|round the, read that, signs of ... such as
    - $medication|cream|ointment is|are for
    - to stop|keep $object|$person (from) falling|getting|wandering|slipping|scratching
    - not remember|recall if|whether $pronoun had, about the time $pronoun
  # These end where a narrative resumes: "was going to sit down and fell".
  plan:
    - will, shall, going to, plan* to|on|for, plan|planning (is|a), need|needs to, should
    - might|may|could get|need|try|start|fall|go|take|give|move|end, want* to|a, wants
    - would like|love, supposed|meant|about|hoping|scheduled|booked to, due|scheduled|booked for
    - remind ... to, thinking about|of, considering, let us, lets, remember to, not forget
    - have|has to, please, has|have (a|an|her|his) ($clinician|eye) appointment, offer*, suggest*
    - recommend*, next, is|are coming over|to|by|at|for|later|today|this|round, time for, ready for
    - waiting for, encourage*, goal, target, aim, keep it|her under, try to, sees, bought, buy
    - order*, refill*, pick* up, usually, normally, typically
    - $possessive normal|usual|baseline|average|typical $vital
    - made|booked|make an|her|his appointment, is|are due to have|see|go|start
    - fluid limit|restriction, limited|restricted to $number, going for a, fixing to
    - try* to get $object|$person to, dropped off, there is ... in the fridge|freezer, returned the
    - left|pour*|spill*|spilt|brought|fixed|made ($object|$person) (a|an|$number|$possessive)
      ($vessel_size) $vessel|<shake>|cuppa
    - left $object|$person a|an|some|$number, knocked over, heading to
    - have|has|only $number $medication left, $pronoun|$person loves|likes|hates|prefers|enjoys
    - it is a long|short walk|drive, i have therapy|physio|yoga|church
    - might|may|could raise|increase|lower|change|stop|add|switch|cut|admit|keep
    - not had|eaten ($possessive) $meal yet
  # These open a question or an instruction, and count only at the start of a clause.
  opening:
    - has|have|had|is|was|are|were (not) $pronoun|$person|we|there|anyone|anybody|someone, any
    - is|are it|that|this|$number, is|are|was|were|has|have|does|do $possessive $vital|$body
    - is a $vital, give, take, check, use, weigh, keep, let, make, try, do not let|give, be careful
    - note to, normal $vital, does|do the|this|these
    - did|does|do|would|could|should not $pronoun|$person|we|you|anyone
  # These count only when "but" follows: "I thought she had fallen, but she was gardening".
  belief:
    - thought|feared (that) $pronoun|$person|it had|was|might|would
  # These follow what they govern.
  plan_after:
    - is|are (scheduled|booked|due|planned) on|for|at|next|in $weekday|week|$month
    - is|are scheduled|booked|due|planned, is|are coming over|to|by|at|for|later|today|this, cancel*
    - reschedule*, postponed, later today|tonight, later this $day_part|week, in $number week
    - appointment coming up, a (common|known) side effect, runs in the family
    - got|was|is|been moved|pushed, invoice|bill|paperwork came|arrived|is, is sending, as needed
  ignored:
    - as if, going to the|bed|church|sleep|her|his, next to|door|thing|day|morning, the next
    - keep|keeps|kept going to, picked up a cough|cold|bug, picked up to
    - have|has to help|feed|lift|do|hold|stop|turn|lean|wash|dress|remind|carry
    - have|has to sleep|sit|be, needs to be, did not want (to|a), does not want (to|a)
    - limited assist, like she|he is|was going to, have to say, next $number
    - day|week|hour|month|months history of, no known, never known, as usually
    - than usually|normally, breathing|eating|walking|acting normally, $pronoun is|was ok to
    - $get ($object) ready for, as ordered, said|says to me|us, out of order
    - have|has to stop|rest|prop|shout, not only did|does|is|was|has $pronoun
    - not know|remember|tell ... how|what|when (much|many|is|was|long)
    - $pronoun|$person $auxiliary not know|remember|tell if|whether
    - not tell if $pronoun is breathing, that|this should be|say|read $number
    - that|this should have been|said $number, make correction

correction:
  marker:
    - no wait, wait no, i mean|meant, meant, sorry, typo, oops, whoops, correction, actually
    - $comma|$sentence_end|oh wait, scratch|strike|make|ignore that, my mistake|bad, misread
    - mistyped, read it|that wrong, or rather, should be|say|read, no it is|was, $comma no $comma
    - wrong number
  ignored:
    - sorry for|to|about, meant to|for, $pronoun actually, $pronoun $be|$have actually

# The opening of a reply to the assistant's question.
answer:
  confirmation:
    - yes, yeah, yep, yup, yea, $pronoun did|does|has, i think so, afraid so, a little|bit, slightly
    - definitely $sentence_end|$comma|did
  ignored:
    - not sure|certain, no idea, $pronoun did|does not know|say|remember
  denial:
    - no, nope, nah, none, not, never, $pronoun did|does|has not

# Words that stand for an item of an earlier message.
reference:
  dose:
    - took|taken|swallowed|had them|it, got them|it down|into|in, gave them|it
  resolved:
    - it|that|they ... gone|stopped|passed|resolved|cleared|subsided, it|that went away
    - all|completely gone, gone now
  continued:
    - it|that is|came|got (come|getting|much|even|gotten) back|worse
    - still there|bad|going|happening, worse now, getting worse, no|not better
  repeated:
    - happened|happening again, did|done|doing it again, another $number just, and again
  value:
    - $number, half|½|quarter|third|¾|⅔, all|most|none of it, it all, bites, everything
  ignored:
    - it|that is|came (come) back up|down|to|at, it|that ... gone up|down

site:
  body_part:
    - $possessive|$person|the|both ($side) (big|little|bad|good|other) $body|$back|$tooth|$organ
  ignored:
    - the back|bottom|head|foot|face|hand|arm of, the back door|yard|porch|room|seat|garden|steps
    - the bottom|back|head|hand|face|chest|foot $number|number|nurse|drawer|shelf|line|cream|doctor

# These make a clause without any item an observation of `other`, as a site does as its subject.
complaint:
  wording:
    - $pronoun (is) struggle* to
    - $pronoun|$person (is|was) $feel (a) ($degree) like|strange|odd|weird|different|as
    - a|an|another (strange|odd|weird|little|funny|bad) episode|spell|attack
      $sentence_end|$comma|where
    - $pronoun|$person (is|was|has) (been) acting|behaving, new symptom|symptoms
    - $keep rubbing|holding|touching|picking|pulling|grabbing (at) $possessive
    - $pronoun|$person ($be|has) (been) (still) $have ($degree) (a) (lot) (of) trouble|difficulty
    - need* (a) (lot) (of) more help, need* help with everything
    - $pronoun|$person can not ... anymore
    - $pronoun|$person|and (still) can|could not|$hardly (even) walk|climb|dress
    - $pronoun|$person (is|was) not able to walk|stand|climb|dress
    - $pronoun|$person|and (still) can|could not (even) stand|sit|get up
    - $pronoun|$person (still) can|could not (even) get out|off|into|onto (of) (the|$possessive)
      $seat|$toilet|bath|tub|car
    - $pronoun|$person (still) can|could not manage|do the|$possessive stairs|steps|buttons|zipper
    - struggle* getting|walking|standing|climbing|dressing, not walking as far|well|much
    - $pronoun|$person has|had (got) a problem|issue with $possessive ($side) $body|$back|$organ
    - something (is) wrong with $object|$person $separator|$day_word
    - something is wrong with $possessive ($side) $body|$back|$organ
    - $pronoun|$person (is|was|has) (been) suffer* with|from, $have a|another <flaring>|flare
    - $pronoun|$person (is|has) (been) deteriorate*
    - a strange|odd|weird|funny|new mark|spot|growth|mole
    - patch|bandage|dressing|sensor (has) fell|fallen|came|come off
    - dentures|brace|cast|splint|stockings (is|are) rub*|pinch*|digging
    - $pronoun|$person (is|was) (been) snoring ($degree) loudly|heavily|more
  ignored:
    - $pronoun|$person|and (still) can|could not walk the|$possessive $pet
