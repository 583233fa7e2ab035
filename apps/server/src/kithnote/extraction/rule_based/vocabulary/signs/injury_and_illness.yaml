# Signs of bleeding, injury, exposure and acute illness.

sign:
  heavy_bleeding:
    - $blood + $pouring, hemorrhaging, haemorrhaging, gushing, spurting, bleeding out|like
    - $blood ... not|no stop*|slow*|clot*|control*, not ... stop*|control|stem ... $blood
    - $blood ... and|but i|we|it ... not ... stop*, $blood $comma (it|i) ... not stop*
    - not get ... $blood ... stop*|control, still|$keep bleeding, blood ... $keep coming|running
    - $many|pool|pools|puddle|much|mouthful|mouthfuls|cupful|pint (of) (bright|dark|fresh) (red)
      blood
    - large|huge amount|amounts|volume ... blood, $soak ... blood, blood ... $soak, blood all over
    - soak*|saturated|bled|bleeding through ... $absorbent|everything|$clothes
    - soak* a|$number $absorbent, bleeding bad|badly|much|fast|hard|freely, nose is pouring|gushing
    - $blood & deep & cut|wound|gash|sliced, bleeding a $many, losing blood
    - pass*|big|large ... clots, vein|artery|fistula + burst|ruptured
    - $blood|fluid ... from|out (of) $possessive ear|ears, $blood ... from|out (of) $owner mouth
    - $vomit|sick|cough*|bring*|brought|hack* ... blood|clots, i|we stop the bleeding
    - vein|artery|fistula|cut|wound|gash|stump & $pouring|popped, $blood & $pouring
    - blood & $soak & $absorbent|sheets|bed|$floor|$clothes|toilet|bowl, tourniquet
    - pressure|pressing|$absorbent & still|$keep coming|soaking|seeping through
    - pure|frank|solid blood, vomit|sick|emesis ... like coffee|tar|soil
    - $blood|fluid ... from|out ... ear|ears, $blood & second|third|fourth|$number $absorbent
  open_wound:
    - gash*|sliced|laceration|lac, cut|cuts $possessive|$reflexive|on|is, wound
  blood_seen:
    - blood in it|them|there, with (some) blood, was|is (all) blood|bloody $phrase_end
    - bright|fresh|dark red, red stuff|liquid|clots
  long_bleeding:
    - bleeding|nosebleed|epistaxis ... $number minute|min
  hours_of_bleeding:
    - bleeding|nosebleed|epistaxis ... for|over|x ($number) hour
  deep_wound:
    - bone ... sticking|showing|poking|through|exposed|visible, see (the) bone|tendon|skull, gaping
    - cut|gash|wound ... to the bone, severed, impaled, stabbed, open|compound fracture
    - cut|sliced|chopped off ... finger|thumb|toe, wound|incision|stitches ... burst|split open
    - shot $reflexive, knife|glass|nail|scissors|branch ... stuck|sticking|embedded in|out ... $body
    - cut|sliced|chopped|sawed|took ... finger|thumb|toe|fingers|fingertip
      (nearly|almost|clean|right) off
    - deep ... gash|cut|laceration
  deformity:
    - leg|foot|hip|arm|wrist|ankle|lle|rle ... $deformed, broke|broken|fractured ... hip|neck|femur
    - leg|foot ... turned|pointing|sticking|twisted out|outward|outwards|sideways
    - leg|foot|arm|wrist|ankle ... wrong way|direction, hip|neck ... broken, hip|leg looks wrong
    - leg|foot|hip|arm|wrist|ankle ... $odd|$frightening|awkward|unnatural angle
  major_trauma:
    - stairs|steps & head first, $falling downstairs
    - $falling ... down|downstairs ... stairs|staircase|steps|flight|escalator
    - $falling off|from|out ... ladder|roof|balcony|window|stairs
    - $patient|lying (is|was) at the bottom|foot of the stairs, crashed the|$possessive car
    - hit|struck|knocked|run (down|over) by a|the car|van|truck|bus|lorry, underwater, face down in
    - under (the) (bath) water|bathwater, nearly|almost drowned, electrocuted, electric shock
    - pinned|trapped|wedged|crushed under|underneath|between|beneath|against, fell on top of $object
    - shock & socket|outlet|wire|mains|plug|cable|toaster
    - had|in|been a car|road|traffic accident|crash|wreck|collision
    - $falling in|into the pond|pool|river|lake|canal|fire, $poison ... in|into $possessive eyes|eye
  immobile:
    - $failing (to) (get) ($object) (back) up|stand|move, not (put|bear|take) (any) weight
    - not weight bear, not get ($object) off the $floor, not be moved, not lift $object
    - still|stuck on the $floor, $floor (for) hour|all|since|overnight, $floor for $number hour
    - scream* when|if i|we (try) (to) move|touch|lift, neck + $pain, there all night
    - not feel $possessive $leg|$foot|$arm, there for ($number) hour
  screaming:
    - scream*|howl*|shriek*|yell*|crying ... $pain|hip|leg|back|neck, in agony
  on_floor:
    - on (the) ($toilet|kitchen|bedroom|hall) $floor
  head_strike:
    - $strike ... $head, $strike $possessive face, head first, headfirst, $head + lump|egg|bleeding
    - $head ... hit|struck|bounced|cracked|smacked|split, $blood|gash|cut|wound ... $head
  skull_injury:
    - $blood|fluid ... ear|ears, clear fluid & nose, dent*|soft|caved + $head
  spinal_deficit:
    - can not feel|move (either|both) (of) ($owner) legs, legs ... paralyzed|paralysed, cauda equina
    - numb|numbness + groin|saddle, saddle anesthesia|anaesthesia, cord compression
  scald:
    - boiling|scalding ... on|over|down, kettle|oil|fat ... over|down $object|$possessive|$reflexive
  deep_burn:
    - skin ... peel*|come|coming|came|hanging|white|black|melted|sloughing|raw, charred, blistering
    - huge|big|large blisters, blistered, whole|entire $body, all down|over $possessive
    - burn*|burnt|scald* ... face|airway|eyes, burn*|burnt|scald* + badly|severely|seriously
  rigidity:
    - rigid, rigidity, stiff neck, neck ... stiff|stiffness, stiff as a board, stiff all over
    - photophobia, light hurts, not stand|bear the light
  purple_rash:
    - purple|purplish|dark ... rash|spots|dots|blotches
  rigid_abdomen:
    - $belly & rigid|hard|board|guarding|rock|drum
  acute_eye:
    - eye + $pain
  non_blanching_rash:
    - rash|spots ... not fade*|blanch*|disappear*, non blanching, purpura, purpuric, petechial
    - rash|spots|dots|blotches & not go|fade*|disappear*|blanch* & press*|glass|tumbler
  suspected_sepsis:
    - is|going|looks|be|possible|suspected|query|has|? septic|sepsis|meningitis|dka, in shock
    - septic shock, hypothermic, heatstroke, heat stroke, ketoacidosis, kussmaul
    - pain out of proportion, necrotizing|necrotising, spreading + fast|rapidly|quickly
  ketosis:
    - breath + fruity|acetone|pear|sweet, ketones + high|large, pear drops, smell* fruity
    - breathing ($degree) deep|deeply
  exposure:
    - outside|out|lying|garden|yard ... snow|freezing|frost, ice|icy|freezing|stone cold, hot car
    - in the sun|heat ... hour|all, hot and dry, stopped sweating, heatwave, outside|out all night
    - stopped shivering, unheated
  smoke_inhalation:
    - breathed|inhaled|breathing ... smoke|fumes, smoke inhalation

circumstance:
  large_amount:
    - $many|much of it|blood, quite a lot $sentence_end
    - large|huge|copious amount|amounts|amt|volume
  chemotherapy:
    - chemo, chemotherapy, neutropenic, neutropenia
  fumes:
    - smell* (of|like) gas, gas leak|smell, gas ... on, monoxide, co alarm|detector, fumes, exhaust
    - garage & car|engine ... running, generator
  fire:
    - house|kitchen|room|flat|apartment|$seat|curtains|pan|stove|cooker|oven|blanket|$clothes ... on
      fire
    - caught (on) fire|light, in flames, ablaze, there is a fire, full|filling|filled of|with smoke
    - monoxide|co alarm|detector ... going|sounding|ringing, set ... on fire, set fire to
    - smoke ... coming|pouring|billowing|everywhere, fire in the kitchen|bedroom|house|flat
  no_intake:
    - not get anything|it|juice|sugar|any ... into|down $object
    - not drink|swallow|take anything|it|$phrase_end
  reported_high_glucose:
    - sugar|glucose|meter|glucometer & $say|read*|show* hi|high $phrase_end
  treated:
    - after ~ juice|glucose|sugar|candy|soda|jelly|honey|gel, glucagon
    - gave|given|had ~ juice|glucose|sugar|coke|lucozade|gel & now|still|later
  reported_low_glucose:
    - low sugar|glucose, sugar|glucose ... low|crash*|plummet*, hypo, hypoglycemic, hypoglycaemic
    - sugar|glucose ... bottomed|tanked|dropped|dropping, glucose gel|tablets|tabs
