# A word with several senses, a synonym for one of them, and the contexts that select it. These
# patterns have no gaps.

fallen:
  dropped:
    - $vital (has|have|had) ($adverb) fallen
falling:
  dropping:
    - $vital ($be|$keep) ($adverb) falling
falls:
  drops:
    - $vital ($adverb) falls to|from|when
fell:
  dropped:
    - $vital ($adverb) fell (back|down) to|from|by|below|under
"no":
  correction:
    - $number|lb|kg no $number $sentence_end|$comma|lb|kg|/|over
normal:
  fine:
    - $vital (is|was) normal $number
that:
  correction:
    - make that $number
