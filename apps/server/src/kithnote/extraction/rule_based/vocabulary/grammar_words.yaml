# Classes of function words. A pattern uses one as $name.

number: <number>
clock: <clock>
comma: ','
sentence_end: ., !, ?, ;
skipped: "um, uh, umm, erm, <filler>, 's, ', \", “, ”, :, =, ~, (, ), [, ], _, #, •"
possessive: her, his, their
determiner: a, an, the, some, any, this, that, these, those, both, another, $possessive
object: her, him, them
reflexive: herself, himself, themselves, themself, self
pronoun: she, he
be: is, was, are, were, been, be, being, am
have: has, have, had, having
get: get, gets, got, gotten, getting
go: go, goes, went, gone, going
come: come, comes, came, coming
make: make, makes, made, making
lose: lose, loses, lost, losing
lie: lie, lies, lay, lays, laid, lying, laying
take: take, takes, took, taken, taking
feel: feel, feels, felt, feeling
keep: keep, keeps, kept, keeping
say: say, says, said, saying, state*, tell, tells, told, telling, report*
think: think, thinks, thought, thinking, believe*, convinced, insist*, reckon*, claim*, swears,
  certain, adamant
seem: seem*, look*, appear*, sound*, act*, $feel
link: $be, $seem, $get, gone, went, turn*, become, became, has, have, still, all
degree: very, really, so, quite, pretty, too, extremely, super, bit, little, slightly, somewhat,
  rather, fairly, more, much, totally, completely, real, awfully, terribly, mildly, extra, fierce,
  plumb, mighty, proper, wicked
adverb: $degree, just, still, also, even, actually, already, again, now, suddenly, definitely,
  probably, apparently, clearly, obviously, literally, basically, simply, absolutely, finally, ever,
  own, tiny, slight, small, usual, whole, poor, nasty, proper
poorly: badly, poorly, terribly, awful, terrible, horribly, horrible, poor, bad, lousy, rough,
  shocking, dreadful
hardly: hardly, barely, scarcely
trouble: trouble, difficulty, difficulties, problem, problems, struggle*, issues, difficult, hard
unable: not, never, $hardly, $trouble
often: lot, lots, ton, tons, loads, heaps, constantly, often, frequently, nonstop, repeatedly
abnormal: funny, odd, strange, weird, different, wrong, off, unusual, abnormal
side: left, right, l, r, bilateral, lower, upper
weekday: monday, tuesday, wednesday, thursday, friday, saturday, sunday
month: january, february, march, april, may, june, july, august, september, october, november,
  december, jan, feb, aug, sept, oct, nov, dec, mar, apr, jun, jul, sep
# The "st" of "21st" has the normal form "stone".
ordinal_suffix: th, nd, rd, stone
season: spring, summer, autumn, fall, winter, christmas, thanksgiving, easter
day_part: morning, afternoon, evening, night, am, pm, lunchtime
day_word: today, yesterday, tonight, now, overnight, earlier, later, $weekday
past_day: yesterday, $weekday, weekend
preposition: in, on, at, to, of, for, from, with, by, after, before, since, during, over, around
question_word: what, when, how, why, where, which, who
auxiliary: is, was, are, were, do, does, did, has, have, can, could, should, would, will, shall
question_opener: $question_word, $auxiliary, any
present_verb: is, are, has, seems, looks, feels, says, keeps, now, currently, hurts, aches
past_verb: was, were, had, got, went, ate, took, gave, fell, felt, did, slept, drank, slipped,
  tripped, hit, found, noticed, fainted, collapsed, lost, started, seemed, vomited, is, has
