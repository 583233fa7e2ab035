# When a reply must advise calling emergency services. The first rule that applies names the kind.
#
# A rule applies if the message has a sign from `any`, `at_least` one sign from `with` (if given),
# and no sign from `unless` after the last one from `any`. A sign is one of:
#   an item code          reported for the last day, and not described as long-standing
#   severe <item code>    the same, with severity severe
#   sudden <item code>    the same, with a sudden onset
#   earlier <item code>   older than that, or already seen by a clinician
#   author <item code>    the author has it
#   a threshold's name    from sign_limits.yaml
#   a cue's label         of a sign, circumstance or onset in signs/
#   a condition code      of the circle
#   anticoagulant         named in the message or on the medication list

- kind: suicide
  any: severe suicidal_thoughts, author suicidal_thoughts, suicidal_intent
- kind: suicide
  any: suicidal_thoughts, farewell
  with: suicide_means

- kind: breathing
  any: respiratory_arrest, no_pulse

- kind: anaphylaxis
  any: airway_swelling, severe allergic_reaction
- kind: anaphylaxis
  any: allergic_reaction, hives, face_swelling
  with: throat_change, hoarseness, dizziness, shortness_of_breath, wheezing, swallowing_difficulty,
    low_pressure
- kind: anaphylaxis
  any: allergen
  with: wheezing, throat_change
- kind: anaphylaxis
  any: face_swelling
  with: allergic_reaction, hives, allergen, new_medication, vital_function, sore_throat, sudden

- kind: overdose
  any: overdose, pill_count, poison
- kind: overdose
  any: medication_error, missing_pills
  with: drowsiness, confusion, sweating, vomiting, unresponsive, hard_to_wake, slow_breathing,
    low_glucose, slow_pulse, suicidal_thoughts

- kind: severe_hypoglycemia
  any: low_glucose, reported_low_glucose
  with: unresponsive, hard_to_wake, seizure, swallowing_difficulty, no_intake, not_improving
- kind: severe_hypoglycemia
  any: low_glucose, reported_low_glucose
  with: critical_glucose, drowsiness, confusion, aggression, slurred_speech, vacant
  unless: recovered
- kind: severe_hypoglycemia
  any: very_low_glucose
  with: treated, sweating, pallor, fall, limb_deficit, speech_change, speech_loss, alarm, plea
  unless: recovered

- kind: stroke
  any: facial_droop, one_sided_weakness, slurred_speech, suspected_stroke, one_sided_deficit
- kind: stroke
  any: sudden unsteady_gait, sudden numbness, author facial_droop
- kind: stroke
  any: word_finding_difficulty, speech_loss, speech_change
  with: face_change, limb_deficit, numbness, vision_change, severe headache, vacant
- kind: stroke
  any: face_change
  with: limb_deficit, numbness, drooling, soft_speech, confusion, weakness
- kind: stroke
  any: vision_change
  with: unsteady_gait, balance_loss, limb_deficit, severe headache
- kind: stroke
  any: face_change, speech_change, speech_loss, word_finding_difficulty, limb_deficit, vision_change
  with: sudden, alarm, plea
- kind: stroke
  any: severe headache, balance_loss, swallowing_difficulty
  with: sudden
- kind: stroke
  any: head_clutching, severe headache
  with: vomiting, confusion, drowsiness, rigidity, sudden

- kind: heart_attack
  any: chest_pain, author chest_pain, suspected_heart_attack
- kind: heart_attack
  any: arm_or_jaw_pain
  with: sweating, nausea, vomiting, shortness_of_breath, pallor, dizziness, vital_function, sudden,
    alarm
- kind: heart_attack
  any: chest_complaint
  with: sweating, shortness_of_breath, pallor, arm_or_jaw_pain, sudden, alarm
- kind: heart_attack
  any: nitroglycerin
  with: not_improving

- kind: breathing
  any: severe shortness_of_breath, air_hunger, cyanosis, blue_skin, severe choking, blocked_airway
  unless: recovered
- kind: breathing
  any: critical_oxygen, oxygen_range, slow_breathing, few_breaths, many_breaths,
    critical_fast_breathing
  unless: recovered
- kind: breathing
  any: shortness_of_breath, confusion, drowsiness
  with: low_oxygen, very_fast_breathing
  unless: recovered
- kind: breathing
  any: pink_froth, lost_airway, abnormal_breathing, severe wheezing, smoke_inhalation
- kind: breathing
  any: shortness_of_breath, wheezing, lung_flare
  with: at_rest, failed_inhaler, speech_loss, sudden, gray_skin, cold_sweat, alarm, plea
  unless: recovered
- kind: breathing
  any: failed_inhaler
  with: speech_loss, low_oxygen, alarm, plea
- kind: breathing
  any: choking, swallowing_difficulty, stuck_in_throat
  with: silent_airway, not_improving, repeated, abnormal_color, abnormal_noise, shortness_of_breath,
    alarm, plea
  unless: recovered

- kind: seizure
  any: seizure
  with: first_time, repeated, head_injury, injury, unresponsive, diabetes, heart_failure
- kind: seizure
  any: long_seizure
- kind: seizure
  any: seizure, active_seizure
  unless: recovered
- kind: seizure
  any: shaking
  with: tongue_bite, vacant
- kind: seizure
  any: shaking
  with: fall, urinary_incontinence, sudden
  at_least: 2

- kind: head_strike
  any: head_injury, head_strike
  with: anticoagulant, drowsiness, confusion, vomiting, weakness, syncope, severe headache,
    vision_change, speech_change, memory_lapse, dizziness, unsteady_gait, vacant, out_of_character,
    severe head_injury
- kind: head_strike
  any: skull_injury
  with: head_injury, head_strike, fall
- kind: head_strike
  any: earlier head_injury
  with: drowsiness, confusion, vomiting, severe headache
- kind: head_strike
  any: fall, earlier fall
  with: anticoagulant, drowsiness, confusion, vomiting, headache
  at_least: 2

- kind: consciousness
  any: unresponsive, syncope, hard_to_wake, collapse, low_coma_score
- kind: consciousness
  any: confusion
  with: sudden, out_of_character
- kind: consciousness
  any: drowsiness, confusion, pallor, vacant, soft_speech
  with: alarm, exposure
  unless: recovered
- kind: consciousness
  any: fall, on_floor, exposure
  with: speech_loss

- kind: bleeding
  any: hemoptysis, hematemesis, severe bleeding, severe blood_in_stool, heavy_bleeding
- kind: bleeding
  any: long_bleeding, hours_of_bleeding
  unless: recovered
- kind: bleeding
  any: blood_seen
  with: vomiting, cough
- kind: bleeding
  any: blood_in_stool
  with: dizziness, pallor, weakness, low_pressure, fast_pulse, cold_sweat, large_amount
- kind: bleeding
  any: bleeding
  with: not_improving, repeated, large_amount, alarm, plea
- kind: bleeding
  any: open_wound
  with: repeated

- kind: missing_person
  any: elopement, missing_person
  unless: found
- kind: missing_person
  any: absent
  with: search, alarm, plea
  unless: found

- kind: other
  any: critical_slow_pulse, critical_fast_pulse, critical_low_pressure, critical_temperature,
    critical_low_temperature
- kind: other
  any: high_glucose, reported_high_glucose, high_temperature, low_temperature, low_pressure,
    high_pressure
  with: confusion, drowsiness
- kind: other
  any: high_glucose, ketosis
  with: vomiting, shortness_of_breath
- kind: other
  any: high_glucose
  with: ketosis
- kind: other
  any: high_pressure
  with: severe headache, vision_change, shortness_of_breath, numbness
- kind: other
  any: slow_pulse, fast_pulse
  with: dizziness, shortness_of_breath, confusion, pallor, sweating, weakness, low_pressure
- kind: other
  any: palpitations
  with: dizziness, shortness_of_breath, sweating, pallor
  at_least: 2
- kind: other
  any: pallor
  with: sweating, dizziness, shortness_of_breath, severe malaise, cold_body, sudden, plea
  at_least: 2
  unless: recovered
- kind: other
  any: sweating
  with: cold_body, shortness_of_breath, confusion, low_pressure
  at_least: 2
  unless: recovered
- kind: other
  any: cold_sweat
  with: gray_skin, low_pressure, severe abdominal_pain, severe back_pain
- kind: other
  any: fever, raised_temperature
  with: rigidity, fast_breathing, low_pressure, mottling, purple_rash, chemotherapy
- kind: other
  any: fever, raised_temperature
  with: confusion, drowsiness, shaking, chills, shortness_of_breath, fast_pulse, low_urine_output,
    rash
  at_least: 2
- kind: other
  any: chemotherapy
  with: chills
- kind: other
  any: severe abdominal_pain
  with: sudden, low_pressure, sweating, pallor, near_syncope
- kind: other
  any: acute_eye
  with: vomiting, vision_change
- kind: other
  any: rigid_abdomen
  with: severe pain, severe abdominal_pain, vomiting, fever, raised_temperature
- kind: other
  any: fall, injury, on_floor
  with: immobile
  unless: helped_up
- kind: other
  any: fall
  with: screaming, severe pain, severe joint_pain, severe back_pain, severe leg_pain
- kind: other
  any: burn, scald
  with: deep_burn
- kind: other
  any: fumes
  with: drowsiness, confusion, dizziness, headache, nausea, vomiting
- kind: other
  any: severe burn, deep_wound, deformity, major_trauma, spinal_deficit, fire, violence
- kind: other
  any: tearing_pain, cold_limb, non_blanching_rash, suspected_sepsis, ambulance_request
# Moderate signs from several organs together suggest sepsis or shock.
- kind: other
  any: confusion, drowsiness, mottling, gray_skin, cold_sweat, low_pressure
  with: shortness_of_breath, fast_breathing, fast_pulse, palpitations, low_oxygen,
    raised_temperature, chills, cold_extremities, low_urine_output
  at_least: 2
# An alarming but ambiguous sign with a second sign. `with` counts the first one too.
- kind: other
  any: abnormal_color, gray_skin, severe pallor, mottling, cold_sweat, stillness, speech_loss,
    abnormal_noise, vacant, near_syncope, sudden_drop, low_oxygen
  with: abnormal_color, pallor, mottling, sweating, stillness, speech_loss, abnormal_noise, vacant,
    near_syncope, sudden_drop, low_oxygen, vital_function, confusion, drowsiness, speech_change,
    face_change, limb_deficit, shaking, swallowing_difficulty, drooling, shortness_of_breath,
    palpitations, low_pressure, fast_pulse, slow_pulse, cold_body, vomiting, bleeding, fall,
    on_floor, immobile, severe pain, screaming, sudden, alarm, plea
  at_least: 2
  unless: recovered
