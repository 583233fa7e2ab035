# The author's own exhaustion.

strain:
  author:
    - i am|feel|get|felt ($emphasis) ($emphasis) ($emphasis) $strained, we are (both|all) $strained
    - i have been|felt ($emphasis) $strained
    - feeling ($emphasis) overwhelmed|trapped|resentful|guilty
    - i am|feel|have ($emphasis) ($emphasis) burned|burnt|burning|worn|wiped|run|stretched|fed
      out|down|ragged|thin|up
    - i ($emphasis) can not|$hardly cope|anymore|function
    - i ($emphasis) can not manage $statement_end
    - i ($emphasis) can not do|take|handle|bear|stand|face this|it $statement_end
    - i ($emphasis) can not do|take|handle|bear|stand|face much|any|another|anymore
    - i ($emphasis) can not keep|go|carry (this|it) doing|going|on|up $statement_end|this|like
    - i am ($emphasis) not coping|ok|managing, not think|know|sure (if|how) i can cope|keep|carry
    - i am $hardly coping|hanging|holding|functioning|managing|keeping|surviving
    - i ($emphasis|desperately) need a|some break|rest|respite|sleep $statement_end|from
    - i need a day|night off, my wits|wit end, end of my rope|tether, my limit|breaking
    - caregiver|carer burnout|fatigue, i am at|near (the) breaking|end, i am on my knees|last
    - i am (sick) (and) done|tired $statement_end|of, i (have) not|$hardly slept
    - i (have) not|never had|get a break|day|minute|moment|night, i am running on empty|fumes|no
    - i am ($emphasis) falling|coming apart, i am losing it|my|myself
    - i am going crazy|mad|insane|under, i have had it|enough $statement_end, too much for me
    - i have (got) no|nothing life|left|energy|help|support|strength
    - it|this is (all) (getting) too much|hard $statement_end
    - how much|long (longer|more) (of) (this) i can, i (have|am) (keep|been) cry*|sob*|wept
    - not think i can do|take this|it $statement_end|much, i broke|break down
    - i (have|am|was) (been|burst) in|into tears, wearing|grinding|getting me down|out
    - this|it|caring|caregiving ... destroying|breaking|draining|crushing|exhausting me
    - getting on top of me, getting to me, toll on me|my, nobody (ever) help* me
    - everything|all (by|on) myself|my $statement_end
    - i want|feel (to|like) give|giving|run|running|walk|walking up|away
  ignored:
    - $patient $say (that) i, i am alone with, i am struggling to open|find|get|work|use|read
