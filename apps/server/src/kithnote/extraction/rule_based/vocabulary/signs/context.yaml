# Cues that decide whether a sign counts, and how much.
# A `sign` must be about the person or the author, and current. A `circumstance` need not be.

circumstance:
  recovered:
    - fine|ok|better|normal|settled|alert|$reflexive|comfortable|easily|normally
      now|again|after|afterwards
    - back to ($possessive) normal|baseline|usual|$reflexive, recovered, resolved, perked up
    - $patient is|seems (perfectly) fine|ok, but|and ($patient) (is|was) fine|ok $statement_end|once
    - now fine|ok|resting, coughed it up|out, cleared it, it came (back) out|up, dislodged, all good
    - came round|around, $number and fine
    - it|which|and|but|$comma (soon|quickly) settled|passed|eased|cleared|stopped
      $statement_end|after|with|in|quickly
  found:
    - found $patient_object, brought|walked|drove|got $object (back) home|back|inside, safe now|and
    - safely, is back|home, was found, back home|inside|in, came back|home, turned up, caught up
    - redirected, spotted $object, returned, $pronoun was (just|only) in|at|next, picked $object up
    - out with $determiner|$relative|$acquaintance|$staff
  helped_up:
    - got|helped|lifted|picked ($object|$reflexive) (back) up, back in $possessive chair|bed
  not_improving:
    - not (coming|come|going) (back) up, not better|improving|rising|working|helping
    - no better|change|improvement|relief|effect, still|keeps dropping|falling|low
    - still (only|at) $number, nothing is helping|working, not go|going away, even with pressure
    - not ease|easing|letting|helped|worked, not touch* it, despite, not stop|control|slow it
    - still there|hurts|hurting, no difference, still (has|have|having|got|in) (the) pain
    - pain ... still|continues|persists, still struggling, not shifting|settling|budging|subsiding
  alarm:
    - something (is) ($degree|seriously|badly) wrong, never seen $object like|this|so
    - i am ($degree) terrified|panicking|freaking|scared|frightened $phrase_end|out
    - looks|looking ($degree) $frightening, worse|downhill|deteriorating|fading fast|quickly|rapidly
    - worse by the minute, like death, going|about to die $phrase_end, impending doom, sense of doom
    - panicking, in a bad way, some kind|sort|type of attack|episode|fit|turn|spell
    - really|very|seriously|dangerously|desperately|gravely ill|unwell|poorly|sick $phrase_end
    - screaming in|with pain|agony
  plea:
    - what do|should i|we do, what to do, please|pls|plz help|come, help me|please|!, hurry, urgent
    - $sentence_end|$comma help, help $patient is|has|can|would|just|fell, please $patient, omg
    - oh (my) god, come quick|quickly, i|we call|ring|phone|dial|get (an|the) ambulance
    - i|we take $patient_object to (the) er|hospital
  ambulance_request:
    - need|needs|get|send (an|the) ambulance $phrase_end|quick|asap, this|it is an emergency
    - calling|ringing|phoning|dialing (an|the) ambulance, waiting for ~ ambulance
    - ambulance|paramedics|ems (is|are) coming|en, ambulance|paramedics|ems (is|are) on the|their|it
  out_of_character:
    - not like $object $phrase_end, out of character, not $reflexive at all, acting|behaving $odd
  first_time:
    - first (ever) time|seizure|fit|$number, never had $number|this, never happened
  repeated:
    - not stop|stopping|stopped, still seizing|going|fitting|jerking, back to back, in a row
    - second|third|another|$number seizure|seizures|fit|fits, not coming round|out
  ignored:
    - never|not came|come|returned (back|home), not found $object, not back|home (home)
    - $say $pronoun is fine|ok, $normal after $meal

onset:
  sudden:
    - sudden, suddenly, out of nowhere, out of the blue, abrupt, abruptly, all at once, acute
    - acutely, new onset, never (been) like this, came on ($degree) fast|quickly, just like that
    - fine|normal|ok|sharp|lucid|$reflexive ... minute|hour ago, fine $number minute, mid sentence
    - started|began|since|onset ... minute|min ago, within|last (the) ($number) minute|hour
    - was completely|perfectly|totally|absolutely fine|normal|ok|lucid|with|$reflexive
    - normally|usually ... sharp|lucid, new|newly confusion|confused, never (been|gets) confused
    - in (a|the) (matter|space) (of) seconds|instant, in an instant, just started|began
    - started|began|since|onset|came ... hour ago, started just now, not have dementia, no dementia
    - fine|normal|ok|lucid|sharp|$reflexive this|at|earlier|yesterday|before|last & now ($pronoun)
      can|does|would|has not|no
    - came on in|over|within (a) (few) minute|hour
  changed:
    - new, worse, never, not (like) $possessive usual|baseline, not normal for, not like $object
    - than|from ($possessive) usual|baseline, not (the) same as, different, this time, unlike
  chronic:
    - $possessive|as|the|per usual, chronic, at|$possessive baseline, residual, unchanged, always
    - since|from $owner (old|last) stroke, normal|usual|typical for $object, same as, longstanding
    - nothing|not new, no change|worse|different, $possessive weak|bad|affected ($lateral) $limb
    - for year|years|months, old|previous|prior stroke, stroke left $object, like every|most
    - over the years|months, as ever, as $pronoun (often|usually|always) does|is, these day
    - still droop*|slur*|drags|weak, is|are (to) (be) expected, from|since birth|childhood
  explained:
    - from|since|of|with|to ($determiner) arthritis|polio|palsy
    - $joint surgery|operation|replacement, laughing, laughter, laughed, giggling, frozen shoulder
    - from|of|with|after ($determiner|eating)
      popsicle|lolly|blueberries|beets|beetroot|lipstick|dentist
    - rotator cuff, in a|the sling|cast, without $possessive dentures|teeth|hearing|glass
    - from sitting|lying|sleeping|coughing, from|after the|$possessive jab|shot|vaccine|injection
    - flu|covid jab|shot|vaccine

# These cover what follows them in the clause.
hypothetical:
  marker:
    - if, unless, in case, in the event, suppose, risk of|for, at risk, prevent*, avoid*, eye out
    - watch*|look*|monitor*|check*|test*|screen*|assess* ($object) (out) for, make sure, hope*
    - so (that) $pronoun does|would|did not, can|could|may|might cause|make|lead, warned|warns
    - side effect|effects of|include, afraid|scared|fear|terrified|frightened|fearful of, dread*
    - worried|worry|worries|nervous|anxious about ($object) falling|choking|getting|having|another|a
    - prone to, tends to, rule* out, pretend*, could|might|may|will|would have|get a|another|chest
    - could|might|may|will|would (have) (a|another) choke|faint|collapse|overdose|wander|bleed|fall
    - might|will|could stop|pass|go|hit, might|could take
    - read|reading|article|leaflet|video|show|film|documentary|program|programme about, discussed
    - asked|talked|learn*|learnt|question* (me|us) about|how, explained, showed me|us
    - teach*|taught|educate*|instruct*, class|course|training on, the (warning) signs|symptoms of
    - what is|are|causes|does a|an|the, as needed for, prn for, when did|was, how many times
    - how do|would|can|will i|you|we know|tell|spot|recognize, how often, has|did $patient ever
    - nearly|almost had|gave|drank|took|swallowed, stop* $object (from|before)
    - leaflet|label|pamphlet $say|lists|mentions
  ignored:
    - worry|worried|concerned|normal|bad|serious|ok|matter|mean|dangerous|problem|emergency if
    - not sure|know|tell if, wonder*|see|ask*|dunno|idk|sorry|as|even if, make sure $pronoun|i never
    - looking for $patient_object, do|ambulance|someone if $patient is|can|would
    - if $patient is|can|would & what do|should i|we, all the signs|symptoms of

# These cover the rest of the sentence.
fiction:
  marker:
    - show|movie|film|episode|documentary|program|programme|drama|book|novel|story where
    - in|on the|$possessive|that|a (tv)
      show|movie|film|episode|soap|program|programme|drama|novel|news
    - $acquaintance|actor on (the) tv|telly|television, a|the character, dreamt|dreamed, reminisce*
    - dream|nightmare that, nightmare|dream where, about|of|remember* the time $pronoun
    - stories|story about|of

# These name an event as already known.
history:
  marker:
    - since|after|from|following|about|before $possessive|the|that (last|first|big|recent)
      seizure|overdose|collapse|choking|faint|fainting|blackout|anaphylaxis|cardiac
    - history of ... seizure|seizures|syncope|angina|overdose|anaphylaxis|hemiparesis|choking
    - came|treated|seen|admitted|hospitalized|hospital ... for|with ($determiner)
      chest|seizure|overdose
    - had|took|fell|was & in $possessive teens|twenties|thirties|forties|fifties|youth

# Clinicians have already dealt with what the message said before these in the past tense.
attended:
  marker:
    - paramedics|ambulance|ems|emts|medics|crew (already)
      came|checked|took|saw|treated|said|attended
    - er|hospital|doctor|doctors|gp (has|have) checked|cleared|examined|assessed|stitched|ruled|seen
    - all clear, scan|ct|mri|ecg|ekg|tests|troponin ... clear|normal|fine|negative
    - turned out to|it|$pronoun, was|been|got|they|$clinician checked ($object) out|over
    - was|been|got admitted, is (now|still) in (the) hospital|icu, kept $object in|overnight
    - was|been seen by|in|at, ambulance crew

# These cancel each sign and item that shares a word with them.
idiom:
  other_meanings:
    - stroke of luck|genius, stroke club|group|nurse|clinic|team|rehab|survivor|association|unit
    - cpr class|course|training|certificate|certification|refresher|form, for|want|about|learn* cpr
    - seizure $medication|free|diary|log|nurse|clinic|plan, choking risk|hazard, food coma
    - faint rash|smell|line|mark|bruise|smile|pink|red|voice|odor|redness|wheeze, angina $medication
    - blood test|tests|work|draw|draws|results|sample|samples|count|orange, took|drew ~ blood
    - overdose* on chocolate|sugar|candy|cake|cookies|tv|coffee, gushing about|over
    - tablet|button (is|was) unresponsive, out cold by $number, crooked little|old
    - not wake|waking|stir|stirring (up) until|till|once|during|overnight|as|early
    - did not wake|stir (up) at|all|in, not (want|like) to wake, i|we did not wake $patient_object
    - do not wake $patient_object, $trouble waking (up) early
    - not $respond to ~ $medication|texts|calls|messages|treatment, can not get up the
    - not answer|answering $owner phone|door|texts|calls, chest of drawers, roll* $possessive eyes
    - chest freezer|x|xray|strap, pressure sore|sores|ulcer|cushion|mattress, pouring (with) rain
    - $container of water|$beverage, $blue $clothes|hair|eyes|dress|scarf|inhaler|pill|badge|towel
    - killing $self laughing|trying, face mask|cream|cloth|wash, mouth|eye drops, drop* off|by
    - breathe|breathing through ... nose, fit|fits of, lighter $meal, soap opera, $belly + gurgle*
    - my heart (nearly|almost|just) stopped, $clothes|bra|belt $link tight
    - $thing (is|was|has|have) (just) collapsed|unresponsive|dead|choking
    - $thing (is|was|has|are) not $respond, cpr status|order|wishes
    - seizure|choking|elopement|bleeding|suicide|stroke (and) (aspiration|fall)
      precautions|risk|protocol
    - gasping|dying|choking for a $beverage|drink|cup|smoke|cigarette, blood taken|drawn
    - not find $object in the photo|picture, play* bridge, bridge club|game|night, stool softener
    - paint* ... nails|fingernails, nail polish|varnish, seizures ... controlled
    - stops breathing ... night|sleep|asleep, chest ... full of $sputum, wander* off topic|subject
    - feet|hands|hand|finger under the water, threw out|away the empty, heavy cold
    - come|coming round|around to the|a|it|my, air conditioning|conditioner|fryer|mattress
    - breath smell* $frightening, top* $self up, $thing (has) fell|fallen, $get|look* thinner
    - watch* ~ soap, in shock about|at|over, lost sight of, collapsed in|with giggles|laughter|tears
    - not want to live in|with|here|there|at|alone

# These open a question about the record, and count only at the start of a sentence.
record_question:
  opening:
    - any, $record_auxiliary $pronoun|$person|$possessive|there|anyone|anybody|someone|we|i
    - how many|often, show|list (me)
