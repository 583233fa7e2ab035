# Classes of words that the stages of the pipeline consult.

# Clauses
subordinator: but, because, although, though, however, whereas, while, if, unless, when, whenever,
  until, except, otherwise, anyway, which, then, versus, compared
barrier: $sentence_end, $comma, $subordinator, $pronoun, i, we, they, after, before, since
clause_opener: $comma, $subordinator, $question_word, and, so, also, plus, that, oh, well, ok, -
separator: $sentence_end, $comma, and, then, but, or, plus, also
list_conjunction: $comma, and, or, /, plus, with
list_filler: $determiner, $degree, $side, also, all, of, then, $day_part

function_word: $determiner, $degree, $side, $be, $number, /10, in, on, of, to, about, just, still,
  all, has, have, now, today, again, up, like
continuation: $person, $say, $seem, $get, $go, $degree, $eat, $day_part, $day_word, maybe, probably,
  total, last*, took, like, ish, good, solid, straight, rate*, reassess*, recheck*, came, drop*,
  ease*, guess, think, tops, time, times, left, actually, mean, sorry, wait, worst, best, rest,
  hour, minute, right, ok, honestly, day, level, score, far, altogether, overall
estimate: $think, $say, guess, mean, meant

# Subjects
before_subject: $clause_opener, $determiner, even, poor, old, little, new, other, whole, just, our,
  apparently, honestly, actually, meanwhile, unfortunately, sorry, yes, no, of, $number, favorite,
  favourite, front, kitchen
site_pronoun: it, they, which
site_predicate: $link, $auxiliary, $keep, $come, $go, <flaring>, start*, stop*, fell, gave, popped,
  locked, split, cracked, twitch*, water*, leak*, smell*
site_fragment: $body, $back, $tooth, $determiner, $side, $separator, $be, $day_word, in, it, mostly,
  mainly, especially, again, around, time, located, localized, on, over, at
reassurance: fine, ok, good, great, better, normal, clear, intact, healed, healing, improved,
  improving, same, usual, unchanged, nice, lovely, warm, equal, even, regular, unlabored, easy,
  easier, steady, down, clean, wnl, cta, perfect, settled, strong, active, moist, pink, done,
  washed, moisturized, elevated, size, tied

# Negation
disjunction: or, nor, /
simple_past_verb: ate, took, gave, went, drank, fell, slept, napped, walked
negation_filler: $be, $have, $get, $seem, $determiner, $side, $comma, ., /, or, nor, more, further,
  new, other, real, really, very, too, so, at, all, much, sign, signs, symptoms, of, evidence,
  complain*, complaint, complaints, report*, episode, episodes, obvious, noticeable, visible, acute,
  apparent, significant, notice*, see, seen, noted, show*, shown, to, even, ever, experience*,
  today, particularly, longer, trouble, problems, issues, recent, known, actually, $number, single,
  face, manage, want, wanted, look, any, last, night, yesterday, repeat, return, recurrence,
  mention, once, being, kind, sort, whatsoever, feeling, having, currently, chronic
negation_end: and, just, only, still, except, from, due, for, after, before, since, despite, with,
  without, instead, besides, -, help*, like, why, how, in, stop, quit, rid, touch*, ease*, relieve*,
  fix*, cure*, improve*, shift*, mind, about
before_resolution: $be, $have, $seem, all, completely, totally, finally, now, today, to, pretty,
  much, fully, entirely, already, -, x, both, also, since, thankfully, did
plural_marker: are, were, have, both, all, or
after_resolution: $sentence_end, $comma, $subordinator, $pronoun, $day_word, and, this, completely,
  after, with, by, at, since, thankfully, finally, noted, reported, i, so, on, too, for, thank, all
state_adjective: confused, tired, drowsy, lethargic, agitated, anxious, restless, unsteady, weak,
  pale, alert, calm, cheerful, pleasant, tearful, incontinent, sleepy, irritable, withdrawn,
  forgetful, smiling, swollen
statement_word: $be, $have, $pronoun, $seem, $degree, $past_verb, $number, $subordinator, i, just,
  only, still, some, a, mild, slight, complains, reports, endorses, positive, +, continues, present,
  $state_adjective, $simple_past_verb, once, twice, noted
symptom_noun: pain, fever, fevers, chills, cough, wheeze, wheezes, wheezing, nausea, vomiting,
  diarrhea, constipation, dizziness, headache, headaches, rash, swelling, edema, redness, bruising,
  drainage, odor, warmth, congestion, sputum, phlegm, confusion, agitation, fatigue, itching, short,
  dyspnea, shortness, of, breath, palpitations, sweats, bloating, tenderness, burning, urgency
disjunct_word: $state_adjective, a, feeling, being, having
history_end: has, develops, developed, reports, notes, describes, arrives, comes, wakes, woke, now,
  today

# Times
narrative_verb: was, were, had, got, went, took, gave, fell, did, slid, slipped, tripped, hit,
  bumped, banged, hurt, landed, scraped, found, vomited, refused, would, could, needed, said, kept
phrase_link: and, from, after, despite, that
non_past_word: $present_verb, will, can
earlier_value_opener: was, up, down
repetition: and, again, another, more, once, $number
before_military_time: $sentence_end, recheck*, repeat*, again
after_count: $counted, $other_unit, $beverage, $sentence_end, ml, oz, lb, so, total, today, /, in,
  out
time_shift: then, later, after, afterwards, before, until, recheck*, repeat*, again, earlier, since

# Readings
pair_separator: and, on, -, by, \
vital_set: vs, vitals, vital, obs, vss
before_amount: to, at, a, is, was, about, from, /, over
after_amount: '%, /10, /, -, to, ml, oz, hour, minute, min'
after_misheard_number: $sentence_end, $comma, $day_word, and, this, before, after, at, so, but,
  fasting
unambiguous_label: bp, pulse, rate, hr, temperature, sats, respirations, rr, sugar, glucose, bg,
  bgl, weight, weigh*, wt, systolic, diastolic
after_label: $be, of, at, a, about, around, only, just, now, today, still, level, levels, reading,
  read, reads, says, said, shows, showed, came, in, -, rate, this, morning, evening, tonight,
  $comma, currently, measured, recorded, noted, stable, elevated, sitting, checked, holding,
  running, steady, orally, oral, slightly, low, high
before_comparison: $separator, $number, $day_word, $day_part, -, %, lb, kg, so, is, that, way
before_trailing_label: on, the, for, her, his, of
starts_own_reading: $number, $be, of
reading_link: $be, $have, $say, $go, $day_word, $day_part, to, at, about, around, read*, show*, got,
  only, still, just, again, this, last, hit, like, up, down, back, came, come, drop*, rose, risen,
  fell, in, climb*, dip*, jump*, spike*, improve*, recover*, out, as, over, under, a, of, already,
  should, all, the, way, settle*, slow*, ease*, steady*, crept, increase*, decrease*, return*,
  measure*, reach*, peak*, stay*, holding, stuck, higher, lower, better, rising, falling, finally,
  barely, shot, hover*, new, counted, eventually, afterwards, afterward, by, bit, little, since, →
before_reading: $sentence_end, $comma, $pronoun, $person, $number, $clock, and, then, but, so, -,
  try, time, recheck*, retest*, repeat*, check*, retook, redid, mean, meant, actually, sorry, wait,
  typo, wrong, correction, oops, that, it, they, yes, yeah, no, ok, breakfast, lunch, dinner,
  bedtime, noon, bed, i, we, hers, his, minute, min, hour, sitting, standing, lying, resting, rest,
  after, before, number, second, first, $medication, juice, lunchtime, tea, teatime, level, result,
  attempt, arm, seated, supine, vitals, vs, obs, cuff, machine, manual, manually, $clinician,
  $staff, %, bpm, lb, kg, f, degrees, home, clinic, office, hospital, with, ra, waking, reading,
  readings, numbers, nap, walk, shower, dialysis, pp, ppbs, pc, ac, hs, fasting, random,
  postprandial, versus, compared, latest, update, third, pre, post, retake, retaken, recent, follow,
  while, hand
after_reading: $sentence_end, $comma, $preposition, $subordinator, $pronoun, $possessive, $day_word,
  $be, $past_verb, and, so, this, last, i, we, it, the, that, again, still, not, no, -, fasting,
  pre, post, sitting, standing, lying, resting, regular, irregular, first, up, down, as, sorry,
  actually, oral, orally, axillary, tympanic, ac, pc, hs, ra, right, just, already, without, off,
  $number, $clock, once, upon, all, both, or, under, $day_part, ish, exactly, even, steady, fasted,
  bedtime, noon, teatime, per, breaths, taken, using, via, temporal, rectal, rectally, manual,
  manually, unlabored, strong, thready, with, walking, sleeping, climbing, eating, talking, going,
  getting, coming, doing, awake, asleep, thank, thankfully, phew, finally, yay, ugh, correction
metric_volume: ml, liter, l
detail_link: $determiner, on, in, to, of, at, under, over, noted, again, down, getting, $day_word

# Quotes
quote_opener: $seem, $side, can, could, did, does, do, would, will
