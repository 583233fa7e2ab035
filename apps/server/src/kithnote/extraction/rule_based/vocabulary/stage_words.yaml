# Classes of words that the stages of the pipeline consult.

# Clauses
subordinator: but, because, although, though, however, whereas, while, if, unless, when, whenever,
  until, except, otherwise, anyway, which, then
barrier: $sentence_end, $comma, $subordinator, $pronoun, i, we, they, after, before, since
clause_opener: $comma, $subordinator, $question_word, and, so, also, plus, that, oh, well, ok, -
separator: $sentence_end, $comma, and, then, but, or, plus, also
list_conjunction: $comma, and, or, /, plus, with
list_filler: $determiner, $degree, $side, also, all, of, then, $day_part

function_word: $determiner, $degree, $side, $be, $number, /10, in, on, of, to, about, just, still,
  all, has, have, now, today, again, up, like

# Subjects
before_subject: $clause_opener, $determiner, even, poor, old, little, new, other, whole, just, our,
  apparently, honestly, actually, meanwhile, unfortunately, sorry, yes, no, of, $number

# Negation
disjunction: or, nor, /
simple_past_verb: ate, took, gave, went, drank, fell, slept, napped, walked
negation_filler: $be, $have, $get, $seem, $determiner, $side, $comma, ., /, or, nor, more, further,
  new, other, real, really, very, too, so, at, all, much, sign, signs, symptoms, of, evidence,
  complain*, complaint, complaints, report*, episode, episodes, obvious, noticeable, visible, acute,
  apparent, significant, notice*, see, seen, noted, show*, shown, to, even, ever, experience*,
  today, particularly, longer, trouble, problems, issues, recent, known, actually, $number, single,
  face, manage, want, wanted, look, any, last, night, yesterday, repeat, return, recurrence,
  mention
negation_end: and, just, only, still, except, from, due, for, after, before, since, despite, with,
  without, instead, besides, -, help*, like, why, how, about, in, stop, quit, rid
before_resolution: $be, $have, $seem, all, completely, totally, finally, now, today, to, pretty,
  much, fully, entirely, already
after_resolution: $sentence_end, $comma, $subordinator, $pronoun, $day_word, and, this, completely,
  after, with, by, at, since, thankfully, finally, noted, reported, i, so, on, too, for, thank, all
statement_word: $be, $have, $pronoun, $seem, $degree, $past_verb, $number, $subordinator, i, just,
  only, still, some, a, mild, slight, complains, reports, endorses, positive, +, continues, present

# Times
narrative_verb: was, were, had, got, went, took, gave, fell, did, slid, slipped, tripped, hit,
  bumped, banged, hurt, landed, scraped, found, vomited, refused, would, could, needed, said, kept
repetition: and, again, another, more, once, $number

# Readings
pair_separator: and, on, -, by, \
unambiguous_label: bp, pulse, rate, hr, temperature, sats, respirations, rr, sugar, glucose, bg,
  bgl, weight, weigh*, wt, systolic, diastolic
after_label: $be, of, at, a, about, around, only, just, now, today, still, level, levels, reading,
  read, reads, says, said, shows, showed, came, in, -, rate, this, morning, evening, tonight,
  $comma, currently, measured, recorded, noted, stable, elevated, sitting, checked
before_trailing_label: on, the, for, her, his, of
starts_own_reading: $number, $be, of
reading_link: $be, $have, $say, $go, $day_word, $day_part, to, at, about, around, read*, show*, got,
  only, still, just, again, this, last, hit, like, up, down, back, came, come, drop*, rose, risen,
  fell, in, climb*, dip*, jump*, spike*, improve*, recover*, out, as, over, under, a, of, already,
  should, all, the, way, settle*, slow*, ease*, steady*, crept, shot, increase*, decrease*, return*,
  measure*, reach*, peak*, stay*, holding, stuck, higher, lower, better, rising, falling, finally,
  barely
before_reading: $sentence_end, $comma, $pronoun, $person, $number, $clock, and, then, but, so, -,
  try, time, recheck*, retest*, repeat*, check*, retook, redid, mean, meant, actually, sorry, wait,
  typo, wrong, correction, oops, that, it, they, yes, yeah, no, ok, breakfast, lunch, dinner,
  bedtime, noon, bed, i, we, hers, his, minute, min, hour, sitting, standing, lying, resting, rest,
  after, before, number, second, first, $medication, juice, lunchtime, tea, teatime, level, result,
  attempt
after_reading: $sentence_end, $comma, $preposition, $subordinator, $pronoun, $possessive, $day_word,
  $be, $past_verb, and, so, this, last, i, we, it, the, that, again, still, not, no, -, fasting,
  pre, post, sitting, standing, lying, resting, regular, irregular, first, up, down, as, sorry,
  actually, oral, orally, axillary, tympanic, ac, pc, hs, ra, right, just, already, without, off,
  $number, $clock, once, upon, all, both, or, under, $day_part, ish, exactly, even, steady, fasted

# Quotes
quote_opener: $seem, $side, can, could, did, does, do, would, will
