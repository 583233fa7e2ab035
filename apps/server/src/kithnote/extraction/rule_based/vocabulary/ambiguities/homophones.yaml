# A real word that dictation or autocorrection writes, the intended word, and the contexts that
# reveal it. These patterns have no gaps.

<clock>:
  <number>:
    - $clock over|/ $number, $clock lb|bpm|mg/dl
    - $unambiguous_label (this) ($day_part|today) is|was|of (about|only) $clock $after_misheard_number
    - $unambiguous_label $clock $sentence_end|and|today
<number>:
  ate:
    - $pronoun $number all|half|most|$possessive|$meal
  to:
    - went|up|down $number the|bed|$toilet
feel:
  fell:
    - feel down in|on|at|the|again, feel off|over|out (of) (the|$possessive) $seat|$toilet
    - feel in|on the $toilet|$floor|kitchen|shower|hall|stairs, feel asleep
horse:
  hoarse:
    - $be|$degree|$seem horse, horse voice
stats:
  sats:
    - oxygen stats, stats ($be) (at|only|about) $number %|on|$sentence_end
wait:
  weight:
    - $possessive wait is|was|this|today, wait (is|was) $number lb|kg, lost|losing|gain* wait
ways:
  weighs:
    - $pronoun|$person ways
week:
  weak:
    - very|really|so|too|pretty|bit|$feel|seem*|look* week, $pronoun|legs $be week
    - tired|dizzy|shaky and week, week and tired|dizzy|shaky|pale
slash:
  /:
    - $number slash $number
