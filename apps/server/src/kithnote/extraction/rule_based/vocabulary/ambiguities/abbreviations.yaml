# A word, what it can stand for, and the contexts in which it does. These patterns have no gaps.

/:
  ',':
    - sugar|glucose|bg|weight|weights (today|were) $number / $number / $number
b:
  breakfast:
    - b (-) $number %
l:
  lunch:
    - $sentence_end|$comma|% l (-) $number %
d:
  dinner:
    - d (-) $number %
c:
  cup:
    - $number|$fraction c (of) $beverage
inc:
  incontinent:
    - inc (of) $urine|$stool|bladder|x1|x2|x3
sat:
  saturday:
    - on|last|since sat, sat $day_part, sat $number ($comma) sun|sunday
shot:
  went:
    - shot (right|straight|back|way) up
sun:
  sunday:
    - on|last|since sun, sun $day_part, sun $number $comma|$sentence_end|/|lb|kg|monday
    - sat (and) sun
tea:
  dinner:
    - ate|eat|eaten|eating (all|half|most|much|any) (of) ($possessive) tea, $food for tea
    - had $possessive tea at
vs:
  versus:
    - $number (%|lb|kg|bpm) (today) vs $number (/) ($number) (%|lb|kg|bpm) $day_word|last|on|this|a
wee:
  little:
    - a wee bit|while|fall|walk|nap|sleep|rest|drop|cough|cut|bruise|tumble|chat|$vessel|$food
