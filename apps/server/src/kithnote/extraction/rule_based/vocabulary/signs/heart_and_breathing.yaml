# Signs from the heart, the circulation and the airway.

sign:
  suspected_heart_attack:
    - having|had|has|is|be|like|suffered|suffering|it|this a|another (massive) heart attack
    - possible|suspected|probable|query|maybe|think|having|is heart attack, heart attack !|?, stemi
    - think it is $owner heart, nstemi, st elevation, having a coronary, $chest + $pressure
    - like $owner last|first|other heart attack, icd|defibrillator|defib ... shock*|fire*|zap*|off
    - belt|band|vise|vice ... ribs, crushing pain|heaviness|pressure|feeling, $clutch ... $chest
    - heart ... $pain|squeeze*|paining, $pain in|near ~ heart, $spread ... jaw
    - sitting|standing|sat|kneeling|parked on $owner chest, $pain ... $spread|down ... left|l arm
    - clutching|grabbing $possessive (left) arm $phrase_end, pacemaker ... shock*|fire*|zap*|off
    - squeeze*|crush*|gripping|stab* ... $owner heart, $chest ... on fire
    - $chest & like (a|an)
      elephant|vise|vice|knife|horse|truck|ton|weight|rock|anvil|someone|somebody
    - $pain ... left|l arm ... jaw|neck, $pain ... arm|arms and jaw, $pain ... jaw and ~ arm|left
    - rubbing|pointing|pressing|thumping|tapping (at|to) $possessive chest &
      bad|worse|$pain|$frightening|grimace*|wince*|moan*|groan*|distress*
    - like|same|worse (as|than) (the) last|when|before & heart attack
    - heart attack & same ... now|again
    - $pain & $spread down|into|up|to $owner (left) arm|jaw|neck & $chest|breast|left
  arm_or_jaw_pain:
    - jaw + $pain, left|l|both arm|arms + $pain|heavy|numb|tingling, arms ... heavy
    - $pain ... down $owner arm, between ... shoulder blades, $clutch|rubbing $possessive left arm
  chest_complaint:
    - $chest + $odd|burning|rubbing, indigestion, epigastric + $pain
  no_pulse:
    - no pulse|heartbeat, not find|feel|get|detect|hear ~ pulse|heartbeat, pulseless, agonal, cpr
    - compressions, heart (has) stopped, heart ... not beating, no sign|signs of life, aed
    - think $patient (is|has) (just) dead|dying|died, think $patient is|has gone|passed $phrase_end
    - $patient is dying $sentence_end|$comma|i|help|please, cold and stiff, stiff and cold
  tearing_pain:
    - tearing|ripping + $pain|sensation|feeling, pulsating|pulsatile|pulsing + $belly|mass
    - something ... ripped|tore|burst|tearing|ripping ... inside|$belly|$chest|back|head
    - worst pain & ever|life, $belly & through to $possessive back & $pain
    - never had|felt|known ... pain|headache like this|it
  mottling:
    - mottle*, marbled, blotchy + $blue|cold
  cold_limb:
    - leg|foot|arm|hand ... cold|icy ... white|pale|$blue|black|numb
    - leg|foot|arm|hand ... white|pale|$blue|black ... cold|icy
  cold_sweat:
    - cold sweat|sweats|sweating, clammy, diaphoretic, dripping|pouring|drenched ... sweat
    - sweating buckets|profusely|heavily
  gray_skin:
    - ashen, $link|and ($degree) gray, gray and, white as a, deathly
  abnormal_color:
    - $patient|$link|and ($degree) blue|purple $phrase_end|not|in, $odd|$frightening|bad color
    - going|turning|gone|went ($degree) white, $link ($degree) white and, turning colors
    - face ... going|gone|turning|turned|went dark
  abnormal_noise:
    - $odd|$frightening|loud|deep noise|noises|sound|sounds|snore|snoring|snorting, grunting
    - snoring|snorting|grunting|rattling|rasping|choking|squeaking|bubbling
      noise|noises|sound|sounds
    - groaning, bubbling, rattling
  cold_body:
    - $patient|skin|body $link ($degree) cold, cold to (the) touch, cold and, cold as ice|stone
  blue_skin:
    - lip|lips|mouth|face|fingertips|nails|fingernails ... $blue, $blue lips|face|fingertips|nails
    - $blue ... around|round|to|on|in $owner lips|mouth, $patient is (all) blue|purple $phrase_end
  pink_froth:
    - pink|pinkish|bloody + froth*|frothy|foam*|foamy
  few_breaths:
    - $number breaths (a|per|in|/) (a) minute|min, $breath ... $number (times) a|per minute|min
  many_breaths:
    - $number breaths (a|per|in|/) (a) minute|min, $breath ... $number (times) a|per minute|min
  oxygen_range:
    - oxygen|sats ... in|into the (low|mid|high) $number s
  lung_flare:
    - copd|asthma|emphysema|$breath ... bad|worse|<flaring>
  air_hunger:
    - fight*|struggle*|gasp*|gulp*|heave*|labor*|labour*|straining|battling ... $breath|air
    - starved|starving|desperate|hungry for air
    - not|$hardly (seem) (to) $get|$take|draw|pull|find|have ~ air, no|not can breathe|breath
    - $hardly (even|get|getting|take|catch) (a|any|$possessive) $breath, no air $phrase_end|is|going
    - can not (seem) (to) (catch|get|draw|take) (a|enough|$owner) breath|breathe $phrase_end|to
    - really|very|such|so|severe|great|real|major|serious|extreme (a) $trouble (time) (to|in|with)
      $breath
    - $breath ... $frightening, $frightening|$odd noise|noises|sound ... $breath
    - not|$hardly $speak|finish ... $breath|breathless|wheezing, breathless to $speak
    - $number|few|couple|single (of) word|words (out) at|between|per, $number word sentences|dyspnea
    - $speak in single words, not $speak ... than $number words, retractions, nostrils ... <flaring>
    - using $possessive neck|$belly muscles, ribs|neck|chest ... suck*|pull*|caving in, stridor
    - asthma attack, respiratory|resp distress|failure, drowning in ~ own, $patient is drowning
    - crowing, high pitched ... $breath, fish out of water, air is not enough|going|getting|coming
    - not breathe|breathing properly|right|normally, $many (of) $trouble (with) $breath
    - $chest ... heaving, whole body & to breathe, can|could not|$hardly finish|complete ~ words
    - every breath is ~ struggle|fight|effort, not getting $owner breath
    - breathing really|very|so|extremely hard|fast|heavily|rapidly & can not
  abnormal_breathing:
    - gurgle*, frothing, bubbling + $breath|chest, bubbling|rattling when $pronoun breathes
    - pause|pauses|gap|gaps + $breath, breaths ... apart, $breath ... stop* $phrase_end|for
    - $breath ... slow ... shallow|faint|irregular, $breath ... shallow|faint|irregular ... slow
    - $breath ... very|really|so|extremely|too slow|slowly|shallow|faint|weak
    - breathing ... strange|strangely|weird|weirdly|erratic|funny|oddly, death rattle
    - no $breath (sounds) $phrase_end, chest ... not rising|moving|going
    - not sure|tell|know|think ($subordinator|whether) $pronoun is (still|even) breathing
    - not see ... chest moving|rising|move|rise|going, $breath + $labored
    - $breath & every $number seconds|second|sec, bolt upright & $breath|air|bubbling
    - $breath ... stops and starts, stops|stopping and starts|starting & $breath
    - $breath ... $hardly there, gulps|gasps|snorts & $odd|occasional|every, stop* breathing
    - $breath & then nothing|stopped, $breath ... every now|so, only ... occasional $breath
  blocked_airway:
    - stuck|lodged|caught|wedged ... windpipe|airway, airway + block*|closing|obstruct*|obstruction
    - $clutch|scratching|pointing|tearing (at|to) $owner throat, still choking
    - hands ... $possessive throat, back blows|slaps ... not, heimlich|thrusts ... not
    - get ... out of $possessive $airway
  stuck_in_throat:
    - stuck|lodged|wedged|caught ... throat, gag*|inhaled|aspirated|stuck|lodged|choke* & $morsel
    - $clutch (at) $owner neck
  lost_airway:
    - trach|trache|tracheostomy|ventilator|vent ... out|blocked|plugged|dislodged|stopped|failed
    - not|$hardly (even) swallow (even) ($possessive) (own) saliva|spit|secretions
  silent_airway:
    - can not cough|speak|talk|breathe, not make|making a|any sound|noise, no sound|air|noise
    - not get it out|up, still stuck, not (come|coming) out|up, gone|went silent
    - turning|going|gone red, nothing (is) comes|coming up|out
    - not budge*|shift*|dislodge*|clear it|$phrase_end
  airway_swelling:
    - tongue|$airway + $swelling|closing|closed, tongue ... thick|big|bigger|fat, anaphylaxis
    - throat + tight|tighter|tightening|tightness|narrowing, anaphylactic, angioedema
    - use*|$give|jabbed|needed ... epinephrine, epinephrine ... given|administered|used
  face_swelling:
    - face|facial|lips|lip|mouth + $swelling, face|lips ... blown|blew|blowing up
    - eyes ... $swollen shut, face|lips ... big|bigger
  throat_change:
    - throat|tongue ... $odd|itchy|tingling|lump|scratchy, voice + muffled
  hives:
    - hives, welts, urticaria, stung, bee|wasp|hornet sting, rash|blotches all over

circumstance:
  vital_function:
    - $breath, air, $chest, ribs, heart
  allergen:
    - shrimp, prawn, prawns, shellfish, crab, peanut, peanuts, nut, nuts, allergic
  new_medication:
    - new|first $medication, start* ~ $medication
  at_rest:
    - at rest, only|just sitting|resting, without moving, sitting|lying still
    - even (just|when|while) ($pronoun) (is) sitting|resting
  failed_inhaler:
    - $reliever ... not|no help*|work*|touch*|doing|relief|difference|effect|better|improvement
    - $reliever ... nothing|useless, nothing is helping|working, despite ... $reliever
    - no better|relief|improvement after|from|with, inhaler|puffer|tank is empty
    - ran|run out of oxygen, oxygen ... ran|run out
    - concentrator|oxygen ... stopped|died|failed|off|broke|broken
  nitroglycerin:
    - nitroglycerin
  ignored:
    - none|fine|ok|comfortable|settles|not at rest
    - $breath|$chest|heart ($link) $normal|better|easy|easier|steady|exercises
