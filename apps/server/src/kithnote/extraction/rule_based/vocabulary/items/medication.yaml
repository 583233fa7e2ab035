statement:
  medication_taken:
    - $give|swallowed|received ... $medication, $take|had|use*|applied|did|needed|got ~ $medication
    - medicated, $take ... with ~ $medication, $number $named_medication
    - $medication ... given|taken|administered|done|helped|helping|worked|kicked|applied|helps
    - $medication ($number) (mg|mcg|units|u|ml) (po|sq|sl|prn) at|around $number|$clock|noon|bedtime
    - prn $named_medication, $number unit|units|u|puffs (of) $medication, $medication went down
    - $named_medication $number mg|units|u po|sq|sl|prn|x1, $give|took|had ... $number units|u|mg
    - $medication on time, $medication as ordered|prescribed|scheduled|usual, patch changed|applied
    - $give|$take|had|got|needed ~ $purpose $medication, $medication ... with good|some effect
    - $medication ✓|✔|✅|👍, put|stuck (on) ~ patch
    - $named_medication for (the|her|his) pain|headache|fever|nausea|sleep|it
    - put on a new ($named_medication) patch, $medication on board
    - $medication (are|all) in|down .|$comma, took ... puffs
    - after (the|her|his|a|some|taking) $named_medication|nebulizer|inhaler
    - start*|took|used ~ rescue pack
  medication_missed:
    - miss*|forgot|forgotten|forget*|skip*|omitted ~ $medication
    - $medication ... missed|skipped|omitted
    - forgot|forgotten|forget* to take|give|use ... $medication, ran|run out of ... $medication
    - did|has|had|have|is|was not $take|$give|get|had|have|use ~ $medication
    - $medication not given|taken, never took|got|gave|had ... $medication
    - $medication ... still in|sitting|on|there, held $medication
    - $medication (was|were) held|forgotten|untouched
    - miss*|forgot|skip* (to) (take|give) ~ $purpose $medication
    - did|has|had|have not $take|$give|get|had|have ~ $purpose $medication
    - except (for) ~ $medication, but not ~ $named_medication
    - still in the (pill) box|organizer|dosette
    - found ~ $medication on|in|under ... $floor|pocket|napkin|chair|bed
    - found ~ $medication on the $floor, went without ~ $medication
    - no $medication today|this|last|since, missed|forgot them, slept through ~ $medication
  medication_refused:
    - $refuse + $medication, $refuse to take|use|swallow|have ... $medication, cheeking, cheeked
    - would not $take|swallow|use|have|touch ... $medication
    - spat|spit*|threw|flushed|hid ... $medication, not want (to) (take) ... $medication
    - $medication ... spat|spit (them|it) out, spat|spit them out, $refuse ... $purpose $medication
    - not let me give ... $medication, would not take ~ $purpose $medication
    - clamp*|shut|closed $possessive mouth|lips ... $medication, said no to ~ $medication
    - push* ~ $medication away, not get $object|$person to take|swallow ~ $medication
    - not get ~ $medication into|down, not open $possessive mouth for
  medication_error:
    - wrong|double|extra|duplicate ($day_part) $medication, double dosed|dosing, doubled up
    - overdose*, $give|$take|had|got ... wrong|double|extra ($day_part) $medication
    - medication error|mistake|mix, $give|$take|had|got ... $medication ... twice
    - got|took|had|given|gave it|them twice, $give|$take|had ... too many|much ... $medication
    - mixed up ... $medication, $medication mixed up
    - $give|$take ... $medication ... by mistake|accident
    - accidentally|mistakenly $give|$take|swallowed
    - accidentally|mistakenly $give|$take ... $medication, $give|$take ... $medication ... instead
    - $pronoun|$person took my ... $medication, took ... else|tomorrow $medication
    - took|taken|swallowed ... whole|entire|half (a|the) bottle|pack|packet|week
    - handful of ... $medication, $give|$take ... $medication ... instead of
    - $give|$take ~ $medication ... not $number, got|had ~ $medication by mistake|accident
    - $give|$take ~ mg|units|$medication instead of, both gave ~ $medication
    - $give|$take ~ $medication again ... forgot|forgetting|realizing, $medication mix up
    - second dose by mistake, $give|$take $number mg|units|ml instead of
  medication_change:
    - increase*|decrease*|upped|lower*|raise*|reduce*|doubled|halved|adjust*|taper*|switch* ...
      $medication
    - changed|changing|stopped|stopping|discontinue*|started|starting|added|cut|bumped ~ $medication
    - started|starting|cut|cutting ($object|$person) (back|down) on|taking ~ $medication
    - $medication ...
      increased|decreased|upped|lowered|raised|reduced|doubled|halved|adjusted|switched
    - $medication ($link) (been)
      changed|stopped|discontinued|started|added|change|changes|increase|cut
    - start*|on|gave|got|has|trying (a|the) new $medication, prescribed
    - put $object|$person on ... $medication, put ... $medication up|down
    - took|taken|taking|weaning|came|coming ($object|$person) off ... $medication
    - $medication up|down to
    - increase*|upped|lowered|reduced|changed|stopped|started|new|added ~ $purpose $medication
    - $medication (has) went|gone|goes|going up
    - $medication (has) went|gone|dropped (down) from|to $number, is now on ~ $medication
    - no longer on|taking ~ $medication, $clinician ... put|started|has $object|$person on
    - change|changes to|in ~ $medication, $clinician held|paused ~ $medication
