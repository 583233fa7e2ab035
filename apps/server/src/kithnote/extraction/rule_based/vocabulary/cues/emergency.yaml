# Cues for emergencies.yaml that are not catalog items, and for the author's own state.

# These count only when they are about the person.
sign:
  suspected_stroke:
    - having a|another (mini) stroke|tia
    - think $pronoun|$person (has|is|just|may|might) (have) had a stroke, it|this is|be a stroke
    - worst headache, headache ... worst, thunderclap, stroke symptoms|signs
    - look*|seem* like a stroke, signs of (a) stroke, just had a stroke
    - unilateral|half|side of $possessive face|mouth ... funny|odd|wrong|weird|strange|different|off
    - not smile properly|evenly|straight, pupil|pupils ... bigger|unequal|uneven|blown|different
    - suddenly|sudden ... not stand|walk|move|see|understand, fast (test) positive, paralyzed on
    - half|side|unilateral (of) $possessive face ... not move|moving|working
    - not smile on unilateral, think $pronoun|$person (has|just) had a (mini) stroke|tia, stroke !|?
    - only half ... face|mouth|smile, talking|speaking (a) ($degree) funny|strangely|weird|oddly
    - might|may|could be (having) a (mini) stroke, worst ... headache, worst ... head pain
    - worst pain ... head, not feel ... side|half of $possessive face|body
    - not feel $possessive face, face ... numb|tingling, not feel|move unilateral
    - suddenly lost $possessive balance, pupil ... huge|dilated|fixed
    - not hold (up) $possessive left|right arm
    - try* to talk|speak and ... sounds|nothing|noises|gibberish, words (make|making) no sense
    - like $possessive last|first stroke, possible|suspected|probable stroke|cva|tia
    - can not see (anything) out of $possessive|$number ($side) eye
    - blind in $possessive|$number ($side) eye since|now
  one_sided_numbness:
    - numb|numbness + unilateral, numb|numbness + left|right side|sided, half ... face ... numb
    - not feel $possessive left|right arm|side|leg, face and arm ... numb
  suspected_heart_attack:
    - having a|another heart attack, it|this is|be a heart attack, look*|seem* like a heart attack
    - think $pronoun|$person (has|is|just|may|might) (have) had a heart attack, heart attack !|?
    - clutching|grabbing $possessive (left) arm, might|may|could be (having) a heart attack
    - think it is $possessive heart, stemi, radiating|spreading ... jaw
    - like $possessive|the last|first|other heart attack, icd|defibrillator ... shock*|fired|firing
    - possible|suspected heart attack
  arm_or_jaw_pain:
    - jaw + $pain, left arm + $pain|heavy, $pain ... down $possessive arm
    - between ... shoulder blades
  no_pulse:
    - no pulse|heartbeat, not find|feel (a|her|his|any) pulse|heartbeat, doing|started|starting cpr
    - compressions, heart (has) stopped, think $pronoun is dead|dying, pulseless, agonal
  pink_froth:
    - pink + froth|frothy|foam|foamy
  abnormal_breathing:
    - $hardly (even) breathing, gurgle*, stridor, breathing ... shallow and slow
    - pauses ... breathing, breathing ... slow and shallow, breaths ... far apart
    - breathing ... $keep stopping, drowning in
    - breathing|breaths ... very|really|so|extremely slow|slowly|shallow, not breathe at all
    - really|very|such (a) hard time breathing, really struggling with $possessive breath|breathing
    - not get ~ word|words out ... breath|breathing|air
    - not speak|talk ... breath|breathless|wheezing
    - fighting|struggling to get|catch|take ... air|breath, not get|catch $possessive breath at all
    - using $possessive neck|stomach|belly muscles
    - breathing is ($degree) terrible|awful|horrible|scary
    - only (get|say|speak|manage) (out) a|$number (few|couple) word|words at|between
    - ribs ... sucking|pulling in, fish out of water, $pronoun is drowning
    - bubbling|gurgling|crowing ... breathes|breathing|breath
    - bubbling|rattling when $pronoun breathes, long gaps|pauses between ($possessive) breaths
    - not breathe|breathing properly and, breathing ... strange|weird|erratic
    - horrible|awful|strange noise ... breathe|breathes|breathing
    - $hardly (get|getting|take) (a|any) breath|air, starved|starving|desperate for air
    - nostrils ... <flaring>, retractions, really|very|so struggling to breathe, asthma attack
    - respiratory|resp distress|failure, airway ... blocked|closing|obstructed
    - breathing ... stopped|stopping, no breath (sounds) $sentence_end|$comma
    - chest ... not rising|moving, frothing, not speak|talk ... than $number words
  speech_loss:
    - can|could not|$hardly speak|talk, not speaking|talking, gibberish, nonsense
    - lost $possessive speech
  speech_change:
    - speech|words|talking|speaking ...
      wrong|odd|strange|weird|funny|different|rubbish|muddled|mixed
    - marbles|cotton|potato in $possessive mouth, not|$hardly understand ... $say|speech|word
    - word salad, not (find|get|form|say) (any|her|his|the) words, not making (any) sense
    - only grunt*|moan*, can not tell|answer me, not (able) say anything|$possessive
  face_change:
    - face|mouth|smile|lip ...
      unilateral|funny|odd|wrong|strange|weird|different|pulled|askew|sideways
    - unilateral of $possessive face|mouth, $side side of $possessive face|mouth
  throat_change:
    - throat|tongue ... funny|itchy|tingling|strange|weird|fat|lump
  reported_low_glucose:
    - low sugar|glucose, sugar|glucose is ($degree) low|crashing, having a hypo
    - is hypo|hypoglycemic
  missing_pills:
    - $medication (is|are|were) (all) gone|missing, empty ~ $medication, $medication ... unaccounted
  limb_deficit:
    - arm|leg|hand|side ... hanging|limp|weak|heavy|dead|floppy|dragging|dropping
    - $keep dropping things, arm|leg|hand|side ... not work|working|move|moving|lift|grip
    - not|$hardly lift|use|move|raise ... arm|hand|leg, arm ... drift*|falls|drops|useless
  farewell:
    - saying|said (her|his) goodbye|goodbyes, $pronoun is done, had enough
    - not be here|around tomorrow, not be a burden much|any|anymore, it will (all) be over
    - to $possessive head, threaten*, says goodbye, wrote|left|writing (a) (goodbye) note|letters
    - giving away $possessive things, tonight|today is the night|day, $pronoun|i will do it
    - going to do it, not want to wake up
  blocked_airway:
    - can not cough|speak|talk|breathe, can not (get|make) it|a|any out|up|sound|noise, still stuck
    - clutching|grabbing|holding (at) $possessive throat, no sound|air|noise (is) coming
    - not making a|any sound|noise, not get it out|up, still choking
  hard_to_wake:
    - $trouble|harder|impossible|$hardly (to) wake|waking|rouse|rousing|arouse|awaken|rousable
    - in and out of consciousness, not|$hardly $keep $object awake, slumped (over) and
    - gone|went limp, not (even) open|opening $possessive eyes, slumped (over|in|forward)
    - not arouse, not stir|stirring
    - $pronoun|$person|and (is) not moving .|$comma|and|or|at|!|i|please|help, and not moving
    - is limp, would|is|and not answer|answering|react|reacting (to) me|us|anything
    - only responds|responding to pain, $keep passing|blacking out, $keep losing consciousness
    - not come|coming round|around, stuporous, not get a|any response, not get $object|$person awake
    - semi conscious, semiconscious
    - decreased|altered|reduced (level) (of) consciousness|responsiveness
    - eyes ... rolled|rolling back
    - shaking|shook|shouting|yelling|calling (at) $object and nothing|no
    - $pronoun is not answering .|$comma|and|i
    - $keep going|drifting|fading|slipping in and out .|$comma|and|on
    - not get anything out of $object, not bring|get $object round|around, nobody (is) home
    - not|$hardly get $object to open|respond|answer, $pronoun is (still) out and|cold|$sentence_end
    - staring ... not speaking|talking|blinking, not with us
    - stopped|quit responding|answering|reacting, went|gone|is (all|completely) floppy
    - not (seem) (to) hear|see or see|hear me, glazed over and, not aware, like a dead weight
    - not regain*, sternal rub, not get $object (to) stir|move|react, only groans|moans|grunts when
    - minimally responsive, less responsive
    - i think $pronoun (has|is) died|gone $sentence_end|$comma, no reaction when, not snap* out
    - can not get any sense out of $object
    - does|would|is not react|reacting $sentence_end|$comma|at|to|when|and
  airway_swelling:
    - tongue|throat + $swollen|closing, throat ... tight|tightening, anaphylaxis, anaphylactic
    - used|gave|given ... epinephrine, tongue ... huge|thick|enormous|doubled
  face_swelling:
    - face|facial|lips|lip + $swollen, face|lips ... blown|blew|puffed|puffing up
    - eyes ... swelling|swollen|swelled shut
  hives:
    - hives, welts, stung, bee|wasp sting
  allergen:
    - shrimp, prawns, shellfish, peanut, peanuts, nuts, penicillin, new $medication
  overdose:
    - overdose*, od
    - $take|swallowed|ate ... whole|entire|full|half ... bottle|pack|packet|box of ... $medication
    - handful of ... $medication, $take|swallowed|ate|$give ... too many|much ... $medication
    - week|day worth of ... $medication, $take|swallowed|ate ... week|day of ... $medication
    - empty $medication bottle, swallowed all ~ $medication at once, $medication bottle ... empty
    - bottle is empty, $number times the dose, $take|swallowed a bunch|load|dozen ... $medication
    - $number units|u ... instead of, insulin ... twice
    - double|wrong (dose) (of) ($possessive) insulin
    - $take|swallowed ... whole|entire week|bottle|pack|packet, too much|many $named_medication
    - $medication ... all gone|missing and, pill box|organizer|bottle ... empty, triple ... dose
    - $take|swallowed ~ $medication for the (whole) week|month
    - morphine|oxycodone|hydromorphone|fentanyl|hydrocodone|digoxin|insulin ... instead of $number
    - got into the|$possessive|my $medication, bottle of ~ $medication is empty|gone
    - $take|swallowed a bottle of ~ $medication
    - $take|swallowed ... whole|entire|full strip|blister|packet|pack|sheet|card|jar|tub of ~
      $medication
    - $take|swallowed ... whole|entire pill organizer|box|bottle|planner
    - $take|swallowed ... whole|entire dosette|pillbox, $give|$take ... insulin instead of
    - mixed up ~ insulin
    - $take|swallowed all (of) $possessive|the|my sleeping|pain pills|tablets|medication
    - $take|swallowed every (last|single) pill|tablet in
    - $take|swallowed all (of) $possessive|the|my
      painkillers|morphine|oxycodone|hydrocodone|tramadol|lorazepam|alprazolam|zolpidem|zopiclone
  # This counts only above the size of a usual dose.
  pill_count:
    - $take|swallowed|ate ~ $number of $possessive|the|my $purpose|$named_medication
    - $take|swallowed|ate ~ $number $purpose|$named_medication pills|tablets
    - swallowed ~ $number $named_medication
  poison:
    - drank|drunk|swallowed|ate|eaten|ingested|drinking ... $poison, was|been poisoned by
  heavy_bleeding:
    - not (get) (it|the) (to) stop* (the) bleeding, bleeding|blood|nosebleed ... not stop*|slow*
    - bleeding|blood|nosebleed ... and|but i|we|it ... not ... stop*
    - blood + spurting|gushing|pouring|pumping
    - soak*|bled|bleeding through ... towel|towels|bandage|bandages|gauze|dressing, hemorrhaging
    - lot|lots|pool|loads|full of blood, so much blood, blood everywhere, not get the bleeding
    - blood all over, covered in blood, still bleeding, $keep bleeding, bleeding a lot|ton
    - losing blood, bleeding|nosebleed ... for (over|about) $number minute|min|hour and|now
    - passing ... clots, bleeding|bleeds (really|very|so|pretty) badly|bad|heavily, bleeding badly
    - blood ... squirting|streaming|flowing
    - been bleeding for (over|about|almost) $number minute|min|hour
    - soaking|soaked a|$number pad|pads|towel|towels, blood ... $keep coming|flowing|running
    - vein|artery ... burst|ruptured|spraying|spurting, blood ... spray*
    - not (get) it (to) stop ... blood|bleeding, uncontrolled bleeding, bleeding out
    - puddle|pools of blood, drenched|soaked in|with blood, bleeding ... everywhere|nonstop|buckets
    - bleeding like, gushing, spurting, not ... stop ... bleeding|blood
    - not (get) ... bleeding ... stop*|control, not control ... bleeding
    - bleeding|blood|fluid ... from|out (of) $possessive ear|ears
  immobile:
    - can not (get) ($object) up|stand|move, can not put|bear|take (any) weight, still on the $floor
    - leg|foot|hip ... shorter|shortened|rotated|angle|deformed, leg|foot ... turned out|outward
    - bone ... sticking|showing|poking, on the $floor (for) hour|all, not moving, $hardly move
    - not feel $possessive legs, not get off the $floor, stuck on the $floor
    - down (a|the) (whole|flight|basement) (of) stairs, off a|the ladder|roof
    - broke|broken ... hip|neck, been on the $floor (for) all|hour|since|$number
    - can not move $possessive ($side) leg|legs|hip|neck, not be moved
    - screams|screaming when i|we (try) (to) move|touch|lift, not lift $object, neck hurts
    - at the bottom|foot of the stairs|steps
  rigidity:
    - rigid, rigidity, stiff neck, neck ... stiff, stiff as a board and
  ignored:
    - lot|lots|loads of blood test|tests|work|pressure|draws|thinners, took|drew|take a lot of blood
    - overdose* on chocolate|sugar|candy|cake|cookies|tv|coffee
    - can not get up the|from|out|without|by

# These count whoever the subject is.
circumstance:
  recovered:
    - fine|ok|better|normal|settled|alert|himself|herself|comfortable|easily|normally
      now|again|after|since
    - back to (her|his) normal|baseline|usual|herself|himself, recovered, is fine|ok
    - coughed it up|out, cleared it, it came (back) out|up, dislodged, resolved, came round|around
    - now fine|ok|resting
  found:
    - found $object, brought|walked|drove|got $object (back) home|back|inside, safe, is back|home
    - was found, back home|inside|in, came back|home, turned up, caught up, redirected
    - spotted $object, returned
  not_improving:
    - not (coming|come|going) (back) up, not better|improving|rising|working|helping
    - no better|change, still|keeps dropping|falling|low, still (only|at) $number
    - nothing is helping|working, not go|going away, no relief, not ease|easing|letting (up|off)
    - even with pressure, not touch* it
  at_rest:
    - at rest, even (just|when|while) ($pronoun) (is) sitting|resting
  treated:
    - after ~ juice|glucose|sugar|candy|soda|jelly|honey
    - gave|given ~ juice|glucose|sugar ... now|still, glucagon
  nitroglycerin:
    - nitroglycerin
  failed_inhaler:
    - inhaler|nebulizer|puffer|albuterol|oxygen ... not help*|work*|touch*|doing
    - nothing is helping|working, inhaler|nebulizer|puffer|albuterol did|does|doing nothing
    - no better|relief after|from|with, inhaler|puffer|tank is empty, ran|run out of oxygen
  sudden_onset:
    - sudden, suddenly
  fumes:
    - smell* (of|like) gas, gas leak, monoxide, fumes
  alarm:
    - something is (really|very|seriously|terribly) wrong, out of nowhere
    - never seen $object like this, never happened before
    - i am ($degree) terrified|panicking|freaking
  plea:
    - what do|should i|we do, please help, help me|please, $sentence_end|$comma help, hurry
    - worse fast|quickly
  first_time:
    - first (ever) time|seizure|fit|$number, never had|happened
  prolonged:
    - over|than|past $number minute|min, not stop|stopping|stopped
    - still seizing|going|fitting|jerking, second|third|another|$number seizure|seizures|fit|fits
    - back to back, in a row, not coming round|out
  suicide_means:
    - gun, pistol, rifle, shotgun, knife, rope, noose, a plan
    - saving|stockpiling|hoarding ... $medication, a note, locked $reflexive
    - saving|saved|stockpiled (up) ~ $medication, $medication in front of me, razor blade|blades
  danger:
    - need|get|send (an) ambulance, calling (an) ambulance, this|it is an emergency
    - house is on fire, ambulance is coming|on
  ignored:
    - none|fine|ok|comfortable|settles at rest, never|not came|come|returned (back|home)
    - not found $object

onset:
  sudden:
    - sudden, suddenly, out of nowhere, out of the blue, abruptly, all at once, acute, acutely
    - new onset, never (been) like this, came on (so|very|really) fast|quickly
  chronic:
    - $possessive|as|the|per usual, chronic, at|$possessive baseline, residual, as always, unchanged
    - since|from (her|his|the) (old|last) stroke, normal for $object, same as, longstanding
    - nothing new, $possessive weak|bad|affected (left|right) side|arm|leg|hand
    - from|since ... surgery|operation|replacement|arthritis|polio, always, for year|years|months
    - old|previous|prior stroke, stroke left $object
  ignored:
    - not (like) $possessive usual|baseline, not normal for $object
    - than|from $possessive usual|baseline, not (the) same as

strain:
  author:
    - i am|feel|get (just|feeling|honestly|getting|beyond|absolutely|utterly) ($degree) ($degree)
      $strained
    - i have been (feeling) ($degree) $strained
    - i am|feel (just) ($degree) burned|burnt|worn|wiped out
    - i (just|really|honestly) can not cope|anymore
    - i (just|really) can not do|take|handle this|it|much
    - i (just|really) can not keep doing|going|this, i am not coping|ok
    - i am (barely|hardly) coping|hanging, i (just|really|desperately) need a break|rest
    - my wits|wit end, end of my rope|tether, my limit, i have not|$hardly slept
    - i am running on empty|fumes, i am falling apart, too much for me, how much longer i can
    - how much more i can, i (just) keep|been crying, caregiver burnout, my breaking
