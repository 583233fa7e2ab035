# Cues for emergencies.yaml that are not catalog items, and for the author's own state.

# These count only when they are about the person.
sign:
  suspected_stroke:
    - having a|another (mini) stroke|tia, think $pronoun|$person (has|is|just|may|might) (have) had a stroke
    - it|this is|be a stroke, worst headache, headache ... worst, thunderclap, stroke symptoms|signs
    - look*|seem* like a stroke, signs of (a) stroke, just had a stroke
  one_sided_numbness:
    - numb|numbness + unilateral, numb|numbness + left|right side|sided, half ... face ... numb
    - not feel $possessive left|right arm|side|leg, face and arm ... numb
  suspected_heart_attack:
    - having a|another heart attack, it|this is|be a heart attack, look*|seem* like a heart attack
    - think $pronoun|$person (has|is|just|may|might) (have) had a heart attack
  arm_or_jaw_pain:
    - jaw + $pain, left arm + $pain|heavy, $pain ... down $possessive arm, between ... shoulder blades
  no_pulse:
    - no pulse|heartbeat, not find|feel (a|her|his|any) pulse|heartbeat, doing|started|starting cpr
    - compressions, heart (has) stopped, think $pronoun is dead|dying, pulseless, agonal
  pink_froth:
    - pink + froth|frothy|foam|foamy
  blocked_airway:
    - can not cough|speak|talk|breathe, can not (get|make) it|a|any out|up|sound|noise, still stuck
    - clutching|grabbing|holding (at) $possessive throat
  hard_to_wake:
    - $trouble|harder|impossible|$hardly (to) wake|waking|rouse|rousing|arouse|awaken|rousable
    - in and out of consciousness, not|$hardly $keep $object awake, slumped (over) and, gone|went limp
  airway_swelling:
    - tongue|throat + $swollen|closing, throat ... tight|tightening, anaphylaxis, anaphylactic
    - used|gave|given ... epinephrine
  face_swelling:
    - face|facial|lips|lip + $swollen, face|lips ... blown|blew|puffed|puffing up
  hives:
    - hives, welts, stung, bee|wasp sting
  overdose:
    - overdose*, od, $take|swallowed|ate ... whole|entire|full|half ... bottle|pack|packet|box of ... $medication
    - $take|swallowed (a|the|her|his) whole|entire bottle|pack|packet|box|week, handful of ... $medication
    - $take|swallowed|ate|$give ... too many|much ... $medication, week|day worth of ... $medication
    - $take|swallowed|ate ... week|day of ... $medication, empty $medication bottle|bottles
    - swallowed all ... $medication, $medication bottle ... empty, bottle is empty, $number times the dose
    - $take|swallowed ... $medication ... at once, $take|swallowed a bunch|load|dozen ... $medication
  poison:
    - drank|drunk|swallowed|ate|eaten|ingested|drinking ... $poison, was|been poisoned by
  heavy_bleeding:
    - not (get) (it|the) (to) stop* (the) bleeding, bleeding|blood|nosebleed ... not stop*|slow*
    - bleeding|blood|nosebleed ... and|but i|we|it ... not ... stop*, blood + spurting|gushing|pouring|pumping
    - soak*|bled|bleeding through ... towel|towels|bandage|bandages|gauze|dressing, hemorrhaging
    - lot|lots|pool|loads|full of blood, so much blood, blood everywhere, not get the bleeding
  immobile:
    - can not (get) ($object) up|stand|move, can not put|bear|take (any) weight, still on the $floor
    - leg|foot|hip ... shorter|shortened|rotated|angle|deformed, leg|foot ... turned out|outward
    - bone ... sticking|showing|poking, on the $floor (for) hour|all
  rigidity:
    - rigid, rigidity, stiff neck, neck ... stiff

# These count whoever the subject is.
circumstance:
  recovered:
    - fine|ok|better|normal|settled|alert|himself|herself|comfortable|easily|normally now|again|after|since
    - back to (her|his) normal|baseline|usual|herself|himself, recovered, is fine|ok, coughed it up|out
    - cleared it, it came (back) out|up, dislodged, resolved, came round|around, now fine|ok|resting
  found:
    - found $object, brought|walked|drove|got $object (back) home|back|inside, safe, is back|home, was found
    - back home|inside|in, came back|home, turned up, caught up, redirected, spotted $object, returned
  not_improving:
    - not (coming|come|going) (back) up, not better|improving|rising|working|helping, no better|change
    - still|keeps dropping|falling|low, still (only|at) $number
  first_time:
    - first (ever) time|seizure|fit|$number, never had|happened
  prolonged:
    - over|than|past $number minute|min, not stop|stopping|stopped, still seizing|going|fitting|jerking
    - second|third|another|$number seizure|seizures|fit|fits, back to back, in a row, not coming round|out
  suicide_means:
    - gun, pistol, rifle, shotgun, knife, rope, noose, a plan, saving|stockpiling|hoarding ... $medication
    - a note, locked $reflexive
  danger:
    - call|need|get|send (an) ambulance, calling (an) ambulance, this|it is an emergency, house is on fire
    - ambulance is coming|on

onset:
  sudden:
    - sudden, suddenly, out of nowhere, out of the blue, abruptly, all at once, acute, acutely, new onset
    - never (been) like this, came on (so|very|really) fast|quickly
  chronic:
    - $possessive|as|the|per usual, chronic, at|$possessive baseline, residual, as always, unchanged
    - since|from (her|his|the) (old|last) stroke, normal for $object, same as, longstanding, nothing new
    - $possessive weak|bad|affected (left|right) side|arm|leg|hand
  ignored:
    - not (like) $possessive usual|baseline, not normal for $object, than|from $possessive usual|baseline
    - not (the) same as

strain:
  author:
    - i am|feel|get (just|feeling|honestly|getting|beyond|absolutely|utterly) ($degree) ($degree) $strained
    - i have been (feeling) ($degree) $strained, i am|feel (just) ($degree) burned|burnt|worn|wiped out
    - i (just|really|honestly) can not cope|anymore, i (just|really) can not do|take|handle this|it|much
    - i (just|really) can not keep doing|going|this, i am not coping|ok, i am (barely|hardly) coping|hanging
    - i (just|really|desperately) need a break|rest, my wits|wit end, end of my rope|tether, my limit
    - i have not|$hardly slept, i am running on empty|fumes, i am falling apart, too much for me
    - how much longer i can, how much more i can, i (just) keep|been crying, caregiver burnout, my breaking
