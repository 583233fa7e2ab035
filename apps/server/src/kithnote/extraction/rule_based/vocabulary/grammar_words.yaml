# Classes of function words. A pattern uses one as $name, and the stages use some directly.

number: <number>
clock: <clock>
comma: ','
sentence_end: ., !, ?, ;
skipped: um, uh, umm, erm, 's, ', ", “, ”, :, =, ~, (, ), [, ], _, #, •
possessive: her, his, their
determiner: a, an, the, some, any, this, that, these, those, both, another, $possessive
object: her, him, them
reflexive: herself, himself, themselves, themself, self
pronoun: she, he
be: is, was, are, were, been, be, being, am
have: has, have, had, having
get: get, gets, got, gotten, getting
go: go, goes, went, gone, going
take: take, takes, took, taken, taking
feel: feel, feels, felt, feeling
keep: keep, keeps, kept, keeping
say: say, says, said, saying, state*, tell, tells, told, telling, report*
think: think, thinks, thought, thinking, believe*, convinced, insist*, reckon*, claim*, swears,
  certain, adamant
seem: seem*, look*, appear*, sound*, act*, $feel
link: $be, $seem, $get, gone, went, turn*, become, became, has, have, still, all
degree: very, really, so, quite, pretty, too, extremely, super, bit, little, slightly, somewhat,
  rather, fairly, more, much, totally, completely, real, awfully, terribly, mildly, extra
poorly: badly, poorly, terribly, awful, terrible, horribly, horrible, poor, bad, lousy, rough
hardly: hardly, barely, scarcely
trouble: trouble, difficulty, difficulties, problem, problems, struggle*, issues, difficult, hard
side: left, right, l, r, lt, rt, bilateral, lower, upper
weekday: monday, tuesday, wednesday, thursday, friday, saturday, sunday
month: january, february, march, april, may, june, july, august, september, october, november,
  december, jan, feb, aug, sept, oct, nov, dec
season: spring, summer, autumn, fall, winter, christmas, thanksgiving, easter
day_part: morning, afternoon, evening, night, am, pm, lunchtime
day_word: today, yesterday, tonight, now, overnight, earlier, later, $weekday
preposition: in, on, at, to, of, for, from, with, by, after, before, since, during, over, around
question_word: what, when, how, why, where, which, who
auxiliary: is, was, are, were, do, does, did, has, have, can, could, should, would, will, shall
question_opener: $question_word, $auxiliary, any
present_verb: is, are, has, seems, looks, feels, says, keeps, now, currently
past_verb: was, were, had, got, went, ate, took, gave, fell, felt, did, slept, drank, slipped,
  tripped, hit, found, noticed, fainted, collapsed, lost, started, seemed, vomited, is, has

# Clauses
subordinator: but, because, although, though, however, whereas, while, if, unless, when, whenever,
  until, except, otherwise, anyway, which, then
barrier: $sentence_end, $comma, $subordinator, $pronoun, i, we, they, after, before, since
clause_opener: $comma, $subordinator, $question_word, and, so, also, plus, that, oh, well, ok, -
separator: $sentence_end, $comma, and, then, but, or, plus, also
list_conjunction: $comma, and, or, /, plus, with
list_filler: $determiner, $degree, $side, also, all, of, then, $day_part

# Subjects
before_subject: $clause_opener, $determiner, even, poor, old, little, new, other, whole, just, our,
  apparently, honestly, actually, meanwhile, unfortunately, sorry, yes, no, of, $number

# Negation
negation_filler: $be, $have, $get, $seem, $determiner, $side, $comma, ., /, or, nor, more, further,
  new, other, real, really, very, too, so, at, all, much, sign, signs, symptoms, of, evidence,
  complain*, complaint, complaints, report*, episode, episodes, obvious, noticeable, visible, acute,
  apparent, significant, notice*, see, seen, noted, show*, shown, to, even, ever, experience*, today,
  particularly, longer, trouble, problems, issues, recent, known, actually, $number, single
negation_end: and, just, only, still, except, from, due, for, after, before, since, despite, with,
  without, instead, besides, -, help*, like, why, how, about, in
before_resolution: $be, $have, $seem, all, completely, totally, finally, now, today, to, pretty,
  much, fully, entirely, already
after_resolution: $sentence_end, $comma, $subordinator, $pronoun, $day_word, and, this, completely,
  after, with, by, at, since, thankfully, finally, noted, reported, i, so, on, too, for, thank
statement_word: $be, $have, $pronoun, $seem, $degree, $past_verb, $number, $subordinator, i, just,
  only, still, some, a, mild, slight, complains, reports, endorses, positive, +, continues, present

# Readings
pair_separator: and, on, -, by, \
after_label: $be, of, at, a, about, around, only, just, now, today, still, level, levels, reading,
  read, reads, says, said, shows, showed, came, in, -, rate, this, morning, evening, tonight
before_trailing_label: on, the, for, her, his, of
starts_own_reading: $number, $be, of
before_reading: $sentence_end, $comma, $be, $day_word, $day_part, $say, and, then, to, at, about,
  around, read*, show*, got, only, still, just, but, -, try, time, again, recheck*, retest*, repeat,
  mean, meant, actually, sorry, wait, typo, wrong, correction, oops, that, it, yes, ok, hit, like,
  breakfast, lunch, dinner, bedtime, noon, bed, $clock, no
after_reading: $sentence_end, $comma, $preposition, $subordinator, $pronoun, $possessive, $day_word,
  $be, $past_verb, and, so, this, last, i, we, it, the, that, again, still, not, no, -, fasting, pre,
  post, sitting, standing, lying, resting, regular, irregular, first, up, down, as, sorry, actually,
  oral, orally, axillary, tympanic, ac, pc, hs, ra, right, just, already, without, off, $number,
  $clock, once, upon, all, both, or, under

# Quotes
quote_opener: $seem, $side, can, could, did, does, do, would, will
