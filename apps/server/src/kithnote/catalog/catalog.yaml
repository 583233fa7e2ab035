# Stored records refer to these codes: add codes freely, and never rename or remove one.
# The first unit of an item is canonical. `min` and `max` are plausibility bounds in that unit;
# `normal_min` and `normal_max` are inclusive and in the canonical unit.

conditions:
  - code: dementia
    label: Dementia
    aliases: [alzheimer's, alzheimers, alzheimer's disease]
    daily_item_codes: [confusion, sleep, fluid_intake]
  - code: heart_failure
    label: Heart failure
    aliases: [chf, congestive heart failure]
    daily_item_codes: [weight, shortness_of_breath, leg_swelling]
  - code: diabetes
    label: Diabetes
    aliases: [type 1 diabetes, type 2 diabetes, diabetic]
    daily_item_codes: [blood_glucose]
  - code: copd
    label: COPD
    aliases: [emphysema]
    daily_item_codes: [oxygen_saturation, shortness_of_breath, cough]
  - code: parkinsons
    label: Parkinson’s
    aliases: [parkinson's, parkinsons, parkinson's disease]
    daily_item_codes: [tremor, gait_freezing, bowel_movement]
  - code: cancer
    label: Cancer
    daily_item_codes: [temperature, pain, fluid_intake]
  - code: hypertension
    label: High blood pressure
    aliases: [hypertension]
    daily_item_codes: [blood_pressure_systolic]
  - code: stroke
    label: Stroke
    daily_item_codes: [blood_pressure_systolic, ambulation]
  - code: kidney_disease
    label: Kidney disease
    aliases: [ckd, chronic kidney disease]
    daily_item_codes: [weight, blood_pressure_systolic, fluid_intake]
  - code: atrial_fibrillation
    label: Atrial fibrillation
    aliases: [afib, a-fib]
    daily_item_codes: [heart_rate]
  - code: arthritis
    label: Arthritis
    daily_item_codes: [joint_pain]
  - code: depression
    label: Depression
    daily_item_codes: [low_mood, sleep]

items:
  - code: heart_rate
    label: Heart rate
    category: physical
    kind: vital
    synonyms: [pulse]
    conditions: [heart_failure, atrial_fibrillation]
    normal_min: 50
    normal_max: 100
    units:
      - { symbol: bpm, min: 20, max: 250, aliases: [/min, beats/min] }
  - code: blood_pressure_systolic
    label: Systolic blood pressure
    category: physical
    kind: vital
    synonyms: [BP]
    conditions: [heart_failure, hypertension, stroke, kidney_disease]
    normal_min: 91
    normal_max: 160
    units:
      - { symbol: mmHg, min: 50, max: 260, aliases: [mm hg] }
  - code: blood_pressure_diastolic
    label: Diastolic blood pressure
    category: physical
    kind: vital
    synonyms: [BP]
    conditions: [heart_failure, hypertension, stroke, kidney_disease]
    normal_min: 50
    normal_max: 100
    units:
      - { symbol: mmHg, min: 20, max: 180, aliases: [mm hg] }
  - code: temperature
    label: Temperature
    category: physical
    kind: vital
    conditions: [cancer, copd]
    normal_min: 35.5
    normal_max: 37.8
    units:
      - { symbol: °C, min: 30, max: 44, decimals: 1, system: metric, aliases: [c, celsius] }
      - symbol: °F
        min: 86
        max: 111.2
        decimals: 1
        system: us
        aliases: [f, fahrenheit]
        factor: 0.5555555555555556
        offset: 32
  - code: oxygen_saturation
    label: Oxygen level
    category: physical
    kind: vital
    synonyms: [SpO2, sats, pulse ox, saturation]
    conditions: [copd, heart_failure]
    normal_min: 93
    normal_max: 100
    units:
      - { symbol: '%', min: 50, max: 100, aliases: [percent] }
  - code: respiratory_rate
    label: Breathing rate
    category: physical
    kind: vital
    synonyms: [respiratory rate, respirations]
    conditions: [copd]
    normal_min: 12
    normal_max: 24
    units:
      - { symbol: breaths/min, min: 2, max: 80, aliases: [/min] }
  - code: blood_glucose
    label: Blood sugar
    category: physical
    kind: vital
    synonyms: [blood glucose, fingerstick]
    conditions: [diabetes]
    normal_min: 70
    normal_max: 300
    text_readings: [HI, LO]
    units:
      - { symbol: mg/dL, min: 20, max: 600 }
      - { symbol: mmol/L, min: 1.2, max: 33.3, decimals: 1, aliases: [mmol], factor: 18.0156 }
  - code: weight
    label: Weight
    category: physical
    kind: vital
    synonyms: [scale, weighed]
    conditions: [heart_failure, cancer, kidney_disease]
    units:
      - { symbol: kg, min: 1, max: 400, decimals: 1, system: metric, aliases: [kgs, kilograms] }
      - symbol: lb
        min: 2.3
        max: 881.8
        decimals: 1
        system: us
        aliases: [lbs, pounds]
        factor: 0.45359237

  - code: pain
    label: Pain
    category: physical
    kind: symptom
    synonyms: [ache, sore, hurts]
    conditions: [cancer]
    units: &pain_score
      - { symbol: /10, min: 0, max: 10, aliases: [score] }
  - code: headache
    label: Headache
    category: physical
    kind: symptom
    synonyms: [migraine]
    conditions: [hypertension]
    units: *pain_score
  - code: chest_pain
    label: Chest pain
    category: physical
    kind: symptom
    synonyms: [chest pressure, chest tightness, angina]
    conditions: [heart_failure]
    units: *pain_score
  - code: back_pain
    label: Back pain
    category: physical
    kind: symptom
    synonyms: [backache]
    conditions: [arthritis]
    units: *pain_score
  - code: neck_pain
    label: Neck pain
    category: physical
    kind: symptom
    units: *pain_score
  - code: joint_pain
    label: Joint pain
    category: physical
    kind: symptom
    synonyms: [knee, hip, shoulder]
    conditions: [arthritis]
    units: *pain_score
  - code: abdominal_pain
    label: Stomach pain
    category: physical
    kind: symptom
    synonyms: [belly, tummy, abdominal]
    units: *pain_score
  - code: leg_pain
    label: Leg pain
    category: physical
    kind: symptom
    synonyms: [calf]
    units: *pain_score
  - code: foot_pain
    label: Foot pain
    category: physical
    kind: symptom
    synonyms: [feet, heel, toe]
    conditions: [diabetes]
    units: *pain_score
  - code: muscle_cramps
    label: Muscle cramps
    category: physical
    kind: symptom
    synonyms: [spasm]
    conditions: [kidney_disease]
    units: *pain_score
  - code: ear_pain
    label: Ear pain
    category: physical
    kind: symptom
    synonyms: [earache]
    units: *pain_score
  - code: tooth_pain
    label: Tooth pain
    category: physical
    kind: symptom
    synonyms: [toothache, gums]
    units: *pain_score
  - code: fatigue
    label: Tiredness
    category: physical
    kind: symptom
    synonyms: [fatigue, exhausted, low energy]
    conditions: [heart_failure, cancer, copd, kidney_disease]
  - code: weakness
    label: Weakness
    category: physical
    kind: symptom
    conditions: [cancer]
  - code: fever
    label: Fever
    category: physical
    kind: symptom
    synonyms: [feverish]
    conditions: [cancer]
  - code: chills
    label: Chills
    category: physical
    kind: symptom
    synonyms: [shivering]
    conditions: [cancer]
  - code: sweating
    label: Sweating
    category: physical
    kind: symptom
    synonyms: [clammy, night sweats]
    conditions: [diabetes]
  - code: drowsiness
    label: Drowsiness
    category: physical
    kind: symptom
    synonyms: [sleepy, lethargic]
  - code: malaise
    label: Feeling unwell
    category: physical
    kind: symptom
    synonyms: [malaise, poorly]
  - code: pallor
    label: Pale skin
    category: physical
    kind: symptom
    synonyms: [pallor]
  - code: weight_loss
    label: Weight loss
    category: physical
    kind: symptom
    synonyms: [thinner]
    conditions: [cancer]
  - code: weight_gain
    label: Weight gain
    category: physical
    kind: symptom
    conditions: [heart_failure]
  - code: shortness_of_breath
    label: Shortness of breath
    category: physical
    kind: symptom
    synonyms: [breathless, breathing]
    conditions: [heart_failure, copd]
  - code: orthopnea
    label: Breathless lying flat
    category: physical
    kind: symptom
    synonyms: [extra pillows, orthopnea]
    conditions: [heart_failure]
  - code: cough
    label: Cough
    category: physical
    kind: symptom
    conditions: [copd, heart_failure]
  - code: sputum
    label: Phlegm
    category: physical
    kind: symptom
    synonyms: [mucus, sputum]
    conditions: [copd]
  - code: hemoptysis
    label: Coughing up blood
    category: physical
    kind: symptom
    synonyms: [hemoptysis]
    conditions: [copd]
  - code: wheezing
    label: Wheezing
    category: physical
    kind: symptom
    conditions: [copd]
  - code: nasal_congestion
    label: Stuffy or runny nose
    category: physical
    kind: symptom
    synonyms: [congestion, cold]
  - code: sore_throat
    label: Sore throat
    category: physical
    kind: symptom
  - code: hoarseness
    label: Hoarse voice
    category: physical
    kind: symptom
  - code: cyanosis
    label: Blue lips or skin
    category: physical
    kind: symptom
    synonyms: [cyanosis]
    conditions: [copd]
  - code: palpitations
    label: Palpitations
    category: physical
    kind: symptom
    synonyms: [racing heart, fluttering]
    conditions: [heart_failure, atrial_fibrillation]
  - code: leg_swelling
    label: Leg swelling
    category: physical
    kind: symptom
    synonyms: [swollen ankles, swollen feet, edema]
    conditions: [heart_failure, kidney_disease]
  - code: swelling
    label: Swelling
    category: physical
    kind: symptom
    synonyms: [swollen, puffy]
  - code: abdominal_swelling
    label: Swollen belly
    category: physical
    kind: symptom
    synonyms: [bloating]
    conditions: [heart_failure]
  - code: dizziness
    label: Dizziness
    category: physical
    kind: symptom
    synonyms: [dizzy, lightheaded, vertigo]
    conditions: [heart_failure, parkinsons, hypertension, atrial_fibrillation]
  - code: cold_extremities
    label: Cold hands or feet
    category: physical
    kind: symptom
    synonyms: [circulation]
  - code: nausea
    label: Nausea
    category: physical
    kind: symptom
    synonyms: [queasy, feeling sick]
    conditions: [cancer]
  - code: vomiting
    label: Vomiting
    category: physical
    kind: symptom
    synonyms: [threw up]
    conditions: [cancer]
  - code: diarrhea
    label: Diarrhea
    category: physical
    kind: symptom
    synonyms: [diarrhoea, loose stool]
    conditions: [cancer]
  - code: constipation
    label: Constipation
    category: physical
    kind: symptom
    conditions: [parkinsons, cancer]
  - code: heartburn
    label: Heartburn
    category: physical
    kind: symptom
    synonyms: [reflux, indigestion]
  - code: hematemesis
    label: Vomiting blood
    category: physical
    kind: symptom
    synonyms: [hematemesis]
  - code: blood_in_stool
    label: Blood in stool
    category: physical
    kind: symptom
    synonyms: [black stool]
  - code: bowel_incontinence
    label: Bowel accident
    category: physical
    kind: symptom
    synonyms: [incontinence, soiled]
  - code: dry_mouth
    label: Dry mouth
    category: physical
    kind: symptom
  - code: mouth_sores
    label: Mouth sores
    category: physical
    kind: symptom
    synonyms: [ulcers, thrush]
    conditions: [cancer]
  - code: hiccups
    label: Hiccups
    category: physical
    kind: symptom
  - code: urinary_incontinence
    label: Bladder accident
    category: physical
    kind: symptom
    synonyms: [urinary incontinence, wet]
    conditions: [dementia]
  - code: urinary_frequency
    label: Frequent urination
    category: physical
    kind: symptom
    synonyms: [peeing often, urgency]
    conditions: [diabetes]
  - code: painful_urination
    label: Painful urination
    category: physical
    kind: symptom
    synonyms: [burning, UTI]
  - code: blood_in_urine
    label: Blood in urine
    category: physical
    kind: symptom
  - code: low_urine_output
    label: Passing little urine
    category: physical
    kind: symptom
    synonyms: [not peeing]
    conditions: [kidney_disease]
  - code: urine_change
    label: Change in urine
    category: physical
    kind: symptom
    synonyms: [dark, cloudy, odor, UTI]
  - code: tremor
    label: Tremor
    category: physical
    kind: symptom
    synonyms: [shaking]
    conditions: [parkinsons]
  - code: stiffness
    label: Stiffness
    category: physical
    kind: symptom
    synonyms: [rigidity]
    conditions: [parkinsons, arthritis]
  - code: slow_movement
    label: Slow movement
    category: physical
    kind: symptom
    synonyms: [bradykinesia]
    conditions: [parkinsons]
  - code: gait_freezing
    label: Freezing while walking
    category: physical
    kind: symptom
    synonyms: [stuck]
    conditions: [parkinsons]
  - code: dyskinesia
    label: Involuntary movements
    category: physical
    kind: symptom
    synonyms: [dyskinesia]
    conditions: [parkinsons]
  - code: unsteady_gait
    label: Unsteady walking
    category: physical
    kind: symptom
    synonyms: [balance, wobbly]
    conditions: [parkinsons, stroke]
  - code: numbness
    label: Numbness or tingling
    category: physical
    kind: symptom
    synonyms: [pins and needles]
    conditions: [diabetes, cancer]
  - code: slurred_speech
    label: Slurred speech
    category: physical
    kind: symptom
    synonyms: [stroke]
    conditions: [stroke]
  - code: soft_speech
    label: Soft speech
    category: physical
    kind: symptom
    synonyms: [quiet voice]
    conditions: [parkinsons]
  - code: facial_droop
    label: Face drooping
    category: physical
    kind: symptom
    synonyms: [stroke]
    conditions: [stroke]
  - code: one_sided_weakness
    label: Weakness on one side
    category: physical
    kind: symptom
    synonyms: [stroke]
    conditions: [stroke]
  - code: drooling
    label: Drooling
    category: physical
    kind: symptom
    synonyms: [saliva]
    conditions: [parkinsons]
  - code: vision_change
    label: Vision change
    category: physical
    kind: symptom
    synonyms: [blurry, eyesight]
    conditions: [diabetes]
  - code: hearing_change
    label: Hearing change
    category: physical
    kind: symptom
    synonyms: [ringing]
  - code: rash
    label: Rash
    category: physical
    kind: symptom
    synonyms: [hives]
  - code: itching
    label: Itching
    category: physical
    kind: symptom
    synonyms: [scratching]
    conditions: [kidney_disease]
  - code: bruising
    label: Bruising
    category: physical
    kind: symptom
    synonyms: [bruise]
    conditions: [atrial_fibrillation]
  - code: bleeding
    label: Bleeding
    category: physical
    kind: symptom
    synonyms: [nosebleed]
    conditions: [cancer, atrial_fibrillation]
  - code: skin_redness
    label: Red skin
    category: physical
    kind: symptom
    synonyms: [redness]
  - code: pressure_sore
    label: Pressure sore
    category: physical
    kind: symptom
    synonyms: [bedsore, ulcer]
  - code: wound
    label: Wound
    category: physical
    kind: symptom
    synonyms: [cut, skin tear, blister]
    conditions: [diabetes]
  - code: dry_skin
    label: Dry skin
    category: physical
    kind: symptom
    synonyms: [flaky]
  - code: jaundice
    label: Yellow skin or eyes
    category: physical
    kind: symptom
    synonyms: [jaundice]
  - code: hair_loss
    label: Hair loss
    category: physical
    kind: symptom
    conditions: [cancer]
  - code: insomnia
    label: Trouble sleeping
    category: physical
    kind: symptom
    synonyms: [insomnia, awake]
    conditions: [dementia, depression]
  - code: nightmares
    label: Nightmares
    category: physical
    kind: symptom
    synonyms: [bad dreams]
    conditions: [parkinsons]
  - code: restless_legs
    label: Restless legs
    category: physical
    kind: symptom
    conditions: [parkinsons]

  - code: bowel_movement
    label: Bowel movement
    category: physical
    kind: wellness
    synonyms: [BM, stool, poop]
    conditions: [parkinsons]

  - code: breakfast
    label: Breakfast
    category: nutrition
    kind: meal
    synonyms: [meal, food]
    conditions: [diabetes]
    units: &percent_eaten
      - { symbol: '%', min: 0, max: 100, aliases: [percent] }
  - code: lunch
    label: Lunch
    category: nutrition
    kind: meal
    synonyms: [meal, food]
    conditions: [diabetes]
    units: *percent_eaten
  - code: dinner
    label: Dinner
    category: nutrition
    kind: meal
    synonyms: [meal, food, supper]
    conditions: [diabetes]
    units: *percent_eaten
  - code: snack
    label: Snack
    category: nutrition
    kind: meal
    synonyms: [food]
    units: *percent_eaten
  - code: unspecified_meal
    label: Meal
    category: nutrition
    kind: meal
    synonyms: [food]
    units: *percent_eaten
  - code: fluid_intake
    label: Fluids
    category: nutrition
    kind: meal
    synonyms: [drink, water, hydration, tea, juice]
    conditions: [heart_failure, cancer, dementia, kidney_disease]
    units:
      - { symbol: ml, min: 0, max: 6000, system: metric, aliases: [cc] }
      - { symbol: fl oz, min: 0, max: 202, system: us, aliases: [oz], factor: 29.5735295625 }

  - code: poor_appetite
    label: Poor appetite
    category: nutrition
    kind: symptom
    synonyms: [not hungry, not eating]
    conditions: [cancer, depression]
  - code: swallowing_difficulty
    label: Trouble swallowing
    category: nutrition
    kind: symptom
    synonyms: [dysphagia]
    conditions: [parkinsons, stroke, dementia]
  - code: chewing_difficulty
    label: Trouble chewing
    category: nutrition
    kind: symptom
    synonyms: [dentures]
  - code: excessive_thirst
    label: Unusual thirst
    category: nutrition
    kind: symptom
    synonyms: [thirsty]
    conditions: [diabetes]
  - code: taste_change
    label: Taste change
    category: nutrition
    kind: symptom
    synonyms: [metallic]
    conditions: [cancer]
  - code: dehydration_signs
    label: Signs of dehydration
    category: nutrition
    kind: symptom
    synonyms: [dehydrated]

  - code: bathing
    label: Bathing
    category: activity
    kind: adl
    synonyms: [shower, wash]
    conditions: [dementia]
  - code: dressing
    label: Dressing
    category: activity
    kind: adl
    synonyms: [clothes]
    conditions: [dementia, parkinsons]
  - code: toileting
    label: Using the toilet
    category: activity
    kind: adl
    synonyms: [toileting, bathroom, commode]
    conditions: [dementia]
  - code: transferring
    label: Getting up or down
    category: activity
    kind: adl
    synonyms: [transferring, bed to chair]
    conditions: [parkinsons, stroke]
  - code: eating
    label: Eating
    category: activity
    kind: adl
    synonyms: [feeding]
  - code: grooming
    label: Grooming
    category: activity
    kind: adl
    synonyms: [teeth, hair, shaving]
  - code: ambulation
    label: Getting around
    category: activity
    kind: adl
    synonyms: [walking, mobility, walker]
    conditions: [parkinsons, stroke]
  - code: bed_mobility
    label: Moving in bed
    category: activity
    kind: adl
    synonyms: [turning, repositioning]
  - code: stairs
    label: Stairs
    category: activity
    kind: adl
    synonyms: [steps]

  - code: walking_exercise
    label: Walk
    category: activity
    kind: wellness
    synonyms: [stroll]
    units: &duration
      - { symbol: min, min: 0, max: 1440, aliases: [mins, minutes] }
  - code: exercise
    label: Exercise
    category: activity
    kind: wellness
    synonyms: [stretching, yoga]
    conditions: [parkinsons]
    units: *duration
  - code: therapy_session
    label: Therapy session
    category: activity
    kind: wellness
    synonyms: [physical therapy, physio, occupational, speech]
    conditions: [stroke]
    units: *duration
  - code: social_visit
    label: Visit or call
    category: activity
    kind: wellness
    synonyms: [friends, family, social]
    units: *duration
  - code: outing
    label: Outing
    category: activity
    kind: wellness
    synonyms: [trip, shopping]
    units: *duration
  - code: time_outdoors
    label: Time outdoors
    category: activity
    kind: wellness
    synonyms: [garden, fresh air]
    units: *duration
  - code: hobby
    label: Hobby
    category: activity
    kind: wellness
    synonyms: [puzzle, reading, games, knitting]
    units: *duration
  - code: music
    label: Music
    category: activity
    kind: wellness
    synonyms: [singing]
    conditions: [dementia]
    units: *duration
  - code: spiritual_activity
    label: Worship or prayer
    category: activity
    kind: wellness
    synonyms: [spiritual, church, meditation]
    units: *duration
  - code: nap
    label: Nap
    category: activity
    kind: wellness
    synonyms: [rest, doze]
    units: *duration
  - code: sleep
    label: Sleep
    category: activity
    kind: wellness
    synonyms: [slept, night]
    conditions: [dementia, depression]
    units:
      - { symbol: h, min: 0, max: 24, aliases: [hr, hrs, hours] }
  - code: medication_taken
    label: Medication given
    category: activity
    kind: wellness
    synonyms: [pills, dose, medicine, taken]
    conditions: [diabetes, parkinsons]
  - code: medical_appointment
    label: Appointment
    category: activity
    kind: wellness
    synonyms: [doctor, nurse, checkup]

  - code: confusion
    label: Confusion
    category: mood
    kind: symptom
    synonyms: [confused, disoriented]
    conditions: [dementia]
  - code: memory_lapse
    label: Forgetfulness
    category: mood
    kind: symptom
    synonyms: [memory]
    conditions: [dementia]
  - code: word_finding_difficulty
    label: Trouble finding words
    category: mood
    kind: symptom
    conditions: [dementia, stroke]
  - code: repetitive_questions
    label: Repeating questions
    category: mood
    kind: symptom
    conditions: [dementia]
  - code: poor_concentration
    label: Trouble concentrating
    category: mood
    kind: symptom
    synonyms: [focus]
  - code: hallucinations
    label: Hallucinations
    category: mood
    kind: symptom
    synonyms: [seeing things, hearing voices]
    conditions: [dementia, parkinsons]
  - code: delusions
    label: False beliefs
    category: mood
    kind: symptom
    synonyms: [delusions, paranoia, suspicious]
    conditions: [dementia]
  - code: agitation
    label: Agitation
    category: mood
    kind: symptom
    synonyms: [restless, pacing]
    conditions: [dementia]
  - code: aggression
    label: Aggression
    category: mood
    kind: symptom
    synonyms: [hitting, yelling]
    conditions: [dementia]
  - code: sundowning
    label: Sundowning
    category: mood
    kind: symptom
    synonyms: [evening confusion]
    conditions: [dementia]
  - code: wandering
    label: Wandering
    category: mood
    kind: symptom
    conditions: [dementia]
  - code: care_refusal
    label: Refusing care
    category: mood
    kind: symptom
    synonyms: [resisting]
    conditions: [dementia]
  - code: disinhibition
    label: Inappropriate behavior
    category: mood
    kind: symptom
    synonyms: [disinhibition]
  - code: hoarding
    label: Hiding or hoarding things
    category: mood
    kind: symptom
  - code: anxiety
    label: Anxiety
    category: mood
    kind: symptom
    synonyms: [anxious, worried, panic]
    conditions: [copd, depression]
  - code: low_mood
    label: Low mood
    category: mood
    kind: symptom
    synonyms: [sad, crying, depressed]
    conditions: [depression]
  - code: irritability
    label: Irritability
    category: mood
    kind: symptom
    synonyms: [grumpy, angry]
  - code: apathy
    label: Withdrawn
    category: mood
    kind: symptom
    synonyms: [apathy, no interest]
    conditions: [depression]
  - code: loneliness
    label: Loneliness
    category: mood
    kind: symptom
    synonyms: [lonely]
    conditions: [depression]
  - code: mood_swings
    label: Mood swings
    category: mood
    kind: symptom
  - code: suicidal_thoughts
    label: Suicidal thoughts
    category: mood
    kind: symptom
    synonyms: [self-harm]
    conditions: [depression]

  - code: good_mood
    label: Good mood
    category: mood
    kind: wellness
    synonyms: [happy, calm, cheerful]
  - code: normal_alertness
    label: Clear-headed
    category: mood
    kind: wellness
    synonyms: [alert, lucid]
    conditions: [dementia]

  - code: fall
    label: Fall
    category: incident
    kind: event
    synonyms: [fell, slipped]
    conditions: [parkinsons]
  - code: near_fall
    label: Near fall
    category: incident
    kind: event
    synonyms: [stumbled, almost fell]
    conditions: [parkinsons]
  - code: head_injury
    label: Head injury
    category: incident
    kind: event
    synonyms: [hit head]
  - code: injury
    label: Injury
    category: incident
    kind: event
    synonyms: [hurt, sprain, fracture]
  - code: burn
    label: Burn
    category: incident
    kind: event
    synonyms: [scald]
  - code: choking
    label: Choking
    category: incident
    kind: event
  - code: syncope
    label: Fainting
    category: incident
    kind: event
    synonyms: [passed out, syncope]
  - code: seizure
    label: Seizure
    category: incident
    kind: event
    synonyms: [fit, convulsion]
  - code: unresponsive
    label: Unresponsive
    category: incident
    kind: event
    synonyms: [unconscious]
  - code: respiratory_arrest
    label: Stopped breathing
    category: incident
    kind: event
  - code: allergic_reaction
    label: Allergic reaction
    category: incident
    kind: event
    synonyms: [allergy]
  - code: elopement
    label: Went missing
    category: incident
    kind: event
    synonyms: [lost]
    conditions: [dementia]
  - code: medication_missed
    label: Missed medication
    category: incident
    kind: event
    synonyms: [forgot pills, dose]
  - code: medication_refused
    label: Refused medication
    category: incident
    kind: event
    synonyms: [pills, dose]
  - code: medication_error
    label: Medication mistake
    category: incident
    kind: event
    synonyms: [wrong dose, double dose, overdose]
  - code: medication_change
    label: Medication change
    category: incident
    kind: event
    synonyms: [new prescription]
  - code: emergency_visit
    label: Emergency visit
    category: incident
    kind: event
    synonyms: [ER, A&E, ambulance, urgent care]
  - code: hospital_admission
    label: Admitted to hospital
    category: incident
    kind: event
    synonyms: [admission]
  - code: hospital_discharge
    label: Home from hospital
    category: incident
    kind: event
    synonyms: [discharge]
  - code: home_hazard
    label: Hazard at home
    category: incident
    kind: event
    synonyms: [stove, safety]
  - code: equipment_failure
    label: Equipment problem
    category: incident
    kind: event
    synonyms: [broken]

  # Valid in every category. Its words are stored in `value_text`.
  - code: other
    label: Something else
    category: physical
    kind: wellness
    synonyms: [other, note]
