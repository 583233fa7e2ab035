# Signs of an overdose, poisoning, self-harm, violence or a missing person.

sign:
  overdose:
    - overdose*, od, $give|used|needed ~ narcan|naloxone, narcan|naloxone given|administered
    - pinpoint + pupils
    - $dosing ... whole|entire|full|half|most|rest ... $container of ... $medication
    - $take|swallowed ... whole|entire|half (a|the) (pill) $container|week|lot $phrase_end|in|of
    - $dosing a|$number $container of ~ $medication, $dosing ... $many (of) ~ $medication
    - $dosing|$give|had ... too|to many|much ... $medication, too much|many $named_medication
    - $dosing ... week|month (worth) (of) ~ $medication, $dosing ... $number day ... $medication
    - $dosing ~ $medication for the (whole|entire|rest) (of) (the) week|month
    - $dosing all ... $medication at once, $dosing all ... $medication in $number go
    - $dosing all (of) $owner sleeping|pain pills|tablets|medication, $dosing all ~ $high_risk_drug
    - $dosing every (last|single) pill|tablet in, empty ... $medication $container
    - $dosing all ~ $medication in|from|of the $container, empty $container of ~ $medication
    - got into ~ $medication, $number times ~ dose, triple ... dose, $number units|u ... instead
    - $high_risk_drug ... instead of $number, insulin ... twice $phrase_end|by, mixed up ~ insulin
    - double*|wrong (dose) (of) ($possessive) $high_risk_drug, $number fentanyl patches
    - $dosing|$give|had ... $high_risk_drug ... by mistake|accident
    - $give|$take & instead of|for & insulin, $dosing the (whole) lot $comma all|$possessive
    - $dosing ... $medication as well as today, swallowed|necked|downed the (whole) lot
    - $dosing ~ $weekday $comma|and $weekday ... $medication, got hold of ~ $medication
    - $uncertain (idea|know|sure|tell|clue) how many|much & $dosing|had & $medication|$container
    - $medication $number times today|already|tonight & morning|evening|night|same
    - were $number ... $container & now|only
    - $medication ... scattered|everywhere & $container|empty
    - $high_risk_drug|sleeping & whisky|whiskey|vodka|gin|brandy|alcohol|booze &
      $many|bottle|mixed|down
    - $dosing all|$many|several|some (of) $person|my|someone|somebody (else) ~ $medication
    - $dosing (of) someone|somebody|my|$person|$spouse (else) $high_risk_drug
    - drank|drunk|drinking|swig*|gulped ... bottle & $high_risk_drug|syrup
    - whole|entire week|month & $container|$medication & empty|gone
    - $container & empty|gone & full|filled|new|refilled|collected & yesterday|today|morning
    - inject* ... whole|entire|full|all ... insulin|pen|syringe|vial
    - $give $patient_object $person|my|someone (else) $medication & drowsy|sleepy|groggy
    - $medication ... gone|missing & $container|week
  pill_count:
    - $dosing ~ $number (of) ($owner) ($purpose) $named_medication $phrase_end|pills|tablets|in|with
    - $dosing ~ $number (of) ($owner) $purpose pills|tablets, swallowed ~ $number pills|tablets
    - $number (of) ($owner) $medication (are) missing|gone
    - $dosing more|at than|least $number $medication, $dosing $number $medication of ~ $medication
  missing_pills:
    - $medication ... gone|missing|unaccounted, $container + empty
  poison:
    - $ingest ... $poison, mouthful|sip|gulp|glass|cup of ... $poison, was|been poisoned by
    - poisoned $reflexive
    - $ingest ... liquid|fluid|stuff|spray|product ... clean*|sink|garage|shed|floor
    - $poison & mistook|mistaking|thinking|thought|instead|mistake & $ingest|$beverage
    - $poison in $possessive mouth, $ingest ... hand gel|wash
    - put|poured|mixed|sprayed|stirred ~ $poison in|into|on ~ $beverage|$food
    - swallowed ~ ring|coin|button|pin|needle|denture|dentures|earring|magnet
  suicidal_intent:
    - kill*|hang*|hung|shoot*|drown*|top*|gas|gassing|gassed|suffocate*|strangle*|poison*|starve*|stab*
      $self
    - $intend (to) end it|things|everything $phrase_end|all|tonight|for, $medication ... to end it
    - end*|$take $possessive|my (own) life, end* life $phrase_end|tonight, ending it all
    - $intend (to) jump ... $height|window|train, on|onto the (edge) (of) (the) ledge|tracks
    - cut*|slit*|slash* $self|$owner wrist|wrists|throat, made|tied|tying a noose
    - cut*|hurt*|harm* $self ... purpose|deliberately, deliberately cut*|hurt*|took
    - $weapon|cord|belt to|against|around|round|in $possessive|my head|neck|throat|mouth
    - better off without me, i ... not want to live|wake, end it for (us) x2|both, kill us both
    - si|ideation|suicidal with (a) plan|intent, how $pronoun|i would|will|could end|die
    - use it|that|them on $self, bag over $possessive head
    - found $patient_object hanging $phrase_end|in|from
    - $death & $weapon & want*|going|will|threaten*|plan*, $height|window & $intend (to) jump
    - $medication & so|to ($pronoun|i) (can|could|would|will) die
    - how many|much & $medication & to kill|die, tried|trying|attempt* to & want* to die
    - jump*|get|climb* out of the|a moving car, $intend (to) overdose|drown|hang $phrase_end
    - $intend (to) take|swallow all|every ... $medication $phrase_end|when|tonight
    - walk*|step*|jump*|throw*|lie ... front of a train|bus|truck|lorry|car & $intend
    - load* $owner $weapon, $think|$intend (about|of|to) crash* the car
    - make sure $pronoun|i never|not $wake, $weapon|$medication|$height & end it $phrase_end|all
    - not trust myself & safe|alone|$medication, not $keep myself safe, not safe with|from myself
    - i (have|had|am|keep) (been) $think|considering (about|of) suicide, i|we ... better off dead
    - better off if i (was|were) dead|died|gone|not
  farewell:
    - $say (her|his) goodbye|goodbyes $phrase_end|forever, goodbye to everyone|us
    - $pronoun is done $phrase_end, had enough $phrase_end, giving away $possessive things
    - not be here|around|alive tomorrow|by|in|when|much, not be a burden much|any|anymore
    - it will (all) be over, tonight|today is the night|day, $pronoun|i will do it, going to do it
    - wrote|left|writing|written (a) (goodbye) note|letters, last day|night
    - join $person|$possessive, picked|chosen|set a|the day|date
  violence:
    - threaten*|attack*|chasing|came|coming|lunged ... with a|the (kitchen) $weapon|hammer|scissors
    - waving|swinging|pointing|brandishing|pulled a|the|$possessive (kitchen) $weapon
    - strangle*|choking|choked|stab* me, is attacking|beating|hitting|punching|hurting me|$person
    - locked|barricaded myself in, got|grabbed|had|has me by the throat|neck
  missing_person:
    - not find|locate (my|our) $patient_object $phrase_end|anywhere|in
    - $patient (is|has) (still) missing $phrase_end, whereabouts
    - $patient (is|has) (just) gone|vanished|disappeared $sentence_end|$comma|and|i
    - no|not|nobody idea|know|knows|clue where|which (way) $patient (has) gone|went|go|got
    - no sign|trace of $patient_object
    - left|went|gone|walk|drove|out ... and|but ($pronoun) (is|has|did) (still) not (come)
      back|home|returned
    - $patient (is|has) still (is|has) not (come) back|home $phrase_end, $patient is nowhere
    - search*|looked|looking|checked ... everywhere|neighborhood|neighbourhood|streets ...
      $patient_object
    - $patient (is) not in ($owner) house|flat|building|apartment, not be found|located
    - done|did a bunk, not seen $patient_object since $day_part|this|$number|$clock|$meal
    - last seen at|$number|$clock, tracker|gps|airtag & motorway|highway|freeway|miles|railway|river
    - $patient never|not arrived|showed|turned|reached & not picking|answering|reach|answer
    - $patient ... walking|wandering ... motorway|highway|freeway|traffic|tracks
    - been looking|searching|hunting for $patient_object $phrase_end|for|all|everywhere
    - out looking for $patient_object, $patient (is) not anywhere $phrase_end
    - not|never come|came|got|returned|been|arrived back|home & hour|since|dark|night|dementia
    - nobody (has) seen $patient_object
  absent:
    - $patient (is|was) not here|there|home|anywhere, not in ($possessive) bed|room
    - bed|room|house ... empty, coat|shoes|car|keys|walker ... gone, $patient (has) left the house
  search:
    - door|gate ... open|unlocked, search*, driving around|round
    - looked|looking|checked ... everywhere|outside|all|street|house|garden|yard
    - can not see $patient_object $statement_end

circumstance:
  suicide_means:
    - $weapon, a plan, a note, locked $reflexive, $height, knows|know how $pronoun|i
    - save*|stockpile*|hoard*|stash*|collect*|counted|counting|lined ... $medication, engine running
    - $medication ... saved|lined|counted|stashed, $medication in front|my, $medication ready
    - thought|thinking|worked|figured|decided|researching (about|out) how|when|ways, scissors
    - scratch*|cut*|sliced ... wrist|wrists, $medication put by|aside|away & enough
