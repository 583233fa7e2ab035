# Cues for when something happened.

time:
  today:
    - today, tonight, now, currently, this $day_part|shift, at the moment, earlier today
    - still has|is|hurts|sore, as of now, is|are still
  yesterday:
    - yesterday ($day_part), last evening, readings|numbers|vitals for|from yesterday
  last_night:
    - last night
  two_days_ago:
    - day before yesterday, the day before yesterday, night before last, the night before last
    - couple (of) day|night ago|back, a couple (of) day|night ago|back, the other day|night
  weekday:
    - $weekday ($day_part), on|last $weekday ($day_part), this past $weekday
    - readings|numbers|vitals for|from $weekday
  elapsed:
    - $number|a minute|min|hour|day|night|week ago, $number day|week back, last week
  clock:
    - $clock (am|pm), $number am|pm|oclock
    - at|around|by (about|around) $number|$clock (am|pm|oclock)
    - given|noted|administered|done|taken $number, half past $number, at $number was|is
    - about $number this|last|in, at half $number
  future:
    - tomorrow ($day_part), next $weekday|week|month|year|time|weekend|$season, this coming
    - upcoming, is|are (on) $weekday at, is|are on $weekday, is|are on the $number
    - is|are|am seeing|visiting|coming|starting|going ... $weekday
    - starts|comes|sees|begins ... $weekday, seeing the|$possessive $clinician (on) $weekday
    - has|have|and a|an|$possessive ($clinician) appointment (on) $weekday
  remote:
    - last month|year|$season|$month, month|months|year|years|ages ago|back, back in $month|$number
    - in $month, in the $season, used to, few|several week ago, in the past, long ago
    - as a child|kid|girl|boy|teenager|teen, when $pronoun was young|younger|little
    - a while ago|back, previous, stroke|attack|surgery|fall|seizure|fell|diagnosed|hip in $number
    - year|years|month|months back
    - $number|a|many|some|several (few|couple) (of) month|months|year|years ago|back
    - a few|couple (of) week ago|back, when $pronoun was ... in $month|$number $pronoun
    - $month $number ($ordinal_suffix) ($comma) last year, as a young man|woman|girl|boy|adult
    - fall|fell|stroke|seizure ... stairs|steps|ladder in $number $sentence_end|$comma|and
  ignored:
    - since|than|from|like|unlike|to last night|week|month|year|$season|$weekday
    - the last week|month|year|night
    - since|started|began|from (about) $number|a day|week|month|months ago, in the past $number|few
    - in the past hour|day|week, is|was|get|got|getting used to, started last week|month
    - pain|is|was|are|were|stable|steady|holding|hovering|peaked|high|low|elevated at|around (about)
      $number
    - up|down by $number, in the fall
    - stroke|attack|surgery|fall|seizure|fell|hip in $number hour|minute|min|day|week|night|places
    - since|than|from|like|unlike|until|till|as|to|versus|vs (on|over|last) (the) $past_day
      ($day_part)
    - than|as (it|she|he|they) was|were|did (on|over|last) (the) $past_day|week|night
    - since|until|till|from|for (the) $month (the) $number ($ordinal_suffix)
    - since|until|till|from|for (the) $number $ordinal_suffix (of) $month
    - on the $number $ordinal_suffix floor|try|attempt|step|day|time|reading|check
    - cuff|later|early|spot on $number / $number
    - on $fraction (of) ($determiner) $medication|l|liter, in $month $number
    - $weekday|yesterday|tomorrow ($day_part) compartment|slot, like|as|than $pronoun used to
    - sitting|running|hanging|staying|been|sits|runs around (about) $number, for $weekday
    - $possessive|a sunday roast|dinner|lunch|paper|best
    - from $number (lb|kg) in (the) $season|$month
  weekend:
    - over|at|on|during the weekend, last weekend, this past weekend
  date:
    - $month (the) $number ($ordinal_suffix), $number $ordinal_suffix (of) $month, on $number $month
    - on the $number $ordinal_suffix (of) ($month), on $number / $number (/) ($number)
    - on $number /10, on ½|third|quarter|⅔|¾

day_part:
  morning:
    - morning, this|in am, at|before|after|with|pre|post breakfast, first thing, on waking, fasting
    - fbs, fbg
  noon:
    - noon, midday, lunchtime, at|before|with|during|pre|ac lunch
  afternoon:
    - afternoon, after|post lunch
  evening:
    - evening, at|before|after|with|during|pre|post dinner, teatime, dinnertime, suppertime
  night:
    - last|at|yesterday|$weekday night, tonight, bedtime, at bedtime, before bed, night before last
  ignored:
    - good morning|afternoon|evening, since (this|last|yesterday) morning|afternoon|noon|night
    - than|from (this|last) morning|night

# The time that follows belongs to what was said before.
afterthought:
  marker:
    - that|this was|happened (actually|all|on) $day_word|last|at|around|this|about|$number
    - it happened, mean|meant $day_word|last
