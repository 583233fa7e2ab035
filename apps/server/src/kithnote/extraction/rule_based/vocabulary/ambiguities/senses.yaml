# A word with several senses, a synonym for one of them, and the contexts that select it. These
# patterns have no gaps.

"no":
  correction:
    - $number|lb|kg no $number $sentence_end|$comma|lb|kg|/|over
normal:
  fine:
    - $vital (is|was) normal $number
that:
  correction:
    - make that $number
