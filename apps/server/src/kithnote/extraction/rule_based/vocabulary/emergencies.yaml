# When a reply must advise calling emergency services. The first rule that applies names the kind.
#
# A rule applies if the message has a sign from `any`, a sign from `with` (if given), and none from
# `unless`. A sign is one of:
#   an item code          reported for the last day, and not described as long-standing
#   severe <item code>    the same, with severity severe
#   sudden <item code>    the same, with a sudden onset
#   author <item code>    the author has it
#   a threshold's name    the latest reading of that vital is within the inclusive bounds
#   a cue's label         from cues/emergency.yaml
#   a condition code      of the circle
#   anticoagulant         named in the message or on the medication list

thresholds:
  critical_oxygen: { item_code: oxygen_saturation, max: 83 }
  low_oxygen: { item_code: oxygen_saturation, max: 87 }
  critical_glucose: { item_code: blood_glucose, max: 40 }
  very_low_glucose: { item_code: blood_glucose, max: 53.9 }
  low_glucose: { item_code: blood_glucose, max: 69.9 }
  high_glucose: { item_code: blood_glucose, min: 400 }
  critical_slow_pulse: { item_code: heart_rate, max: 35 }
  slow_pulse: { item_code: heart_rate, max: 40 }
  fast_pulse: { item_code: heart_rate, min: 131 }
  critical_fast_pulse: { item_code: heart_rate, min: 160 }
  critical_low_pressure: { item_code: blood_pressure_systolic, max: 75 }
  low_pressure: { item_code: blood_pressure_systolic, max: 90 }
  high_pressure: { item_code: blood_pressure_systolic, min: 180 }
  slow_breathing: { item_code: respiratory_rate, max: 8 }
  fast_breathing: { item_code: respiratory_rate, min: 30 }
  low_temperature: { item_code: temperature, max: 35 }
  raised_temperature: { item_code: temperature, min: 38 }
  high_temperature: { item_code: temperature, min: 39.1 }

rules:
  - kind: suicide
    any: [severe suicidal_thoughts, author suicidal_thoughts]
  - kind: suicide
    any: [suicidal_thoughts, farewell]
    with: [suicide_means]
  - kind: breathing
    any: [respiratory_arrest, no_pulse]
  - kind: anaphylaxis
    any: [airway_swelling]
  - kind: anaphylaxis
    any: [allergic_reaction, hives, face_swelling]
    with: [throat_change, hoarseness, dizziness]
  - kind: anaphylaxis
    any: [allergic_reaction, hives, face_swelling]
    with: [shortness_of_breath, wheezing, swallowing_difficulty, severe allergic_reaction]
  - kind: anaphylaxis
    any: [face_swelling]
    with: [allergic_reaction, hives, allergen, sudden swelling]
  - kind: overdose
    any: [overdose, pill_count, poison]
  - kind: overdose
    any: [medication_error, missing_pills]
    with: [drowsiness, unresponsive, hard_to_wake, slow_breathing, low_glucose, slow_pulse]
  - kind: severe_hypoglycemia
    any: [low_glucose, reported_low_glucose]
    with: [unresponsive, hard_to_wake, seizure, swallowing_difficulty, not_improving]
  - kind: severe_hypoglycemia
    any: [low_glucose, reported_low_glucose]
    with: [critical_glucose, drowsiness, confusion, aggression, slurred_speech]
    unless: [recovered]
  - kind: severe_hypoglycemia
    any: [very_low_glucose]
    with: [treated, speech_change, speech_loss, alarm, plea]
  - kind: stroke
    any: [facial_droop, one_sided_weakness, slurred_speech, suspected_stroke]
  - kind: stroke
    any: [sudden vision_change, sudden unsteady_gait, sudden word_finding_difficulty]
  - kind: stroke
    any: [sudden numbness, one_sided_numbness, author facial_droop, author one_sided_weakness]
  - kind: stroke
    any: [word_finding_difficulty, speech_loss, speech_change]
    with: [face_change, limb_deficit, numbness, vision_change]
  - kind: stroke
    any: [face_change]
    with: [limb_deficit, numbness, drooling]
  - kind: stroke
    any: [face_change, speech_change, speech_loss, limb_deficit, vision_change]
    with: [sudden_onset, alarm, plea]
  - kind: stroke
    any: [sudden headache]
    with: [severe headache]
  - kind: heart_attack
    any: [chest_pain, author chest_pain, suspected_heart_attack]
  - kind: heart_attack
    any: [arm_or_jaw_pain]
    with: [sweating, nausea, shortness_of_breath, pallor]
  - kind: heart_attack
    any: [nitroglycerin]
    with: [not_improving]
  - kind: breathing
    any: [severe shortness_of_breath, cyanosis, severe choking, critical_oxygen, slow_breathing]
    unless: [recovered]
  - kind: breathing
    any: [shortness_of_breath, confusion, drowsiness]
    with: [low_oxygen, fast_breathing]
    unless: [recovered]
  - kind: breathing
    any: [pink_froth, abnormal_breathing, severe wheezing]
  - kind: breathing
    any: [shortness_of_breath, wheezing]
    with: [at_rest, failed_inhaler, speech_loss, alarm, plea]
    unless: [recovered]
  - kind: breathing
    any: [choking, swallowing_difficulty]
    with: [blocked_airway, alarm, plea]
  - kind: seizure
    any: [seizure]
    with: [first_time, prolonged, head_injury, injury, unresponsive, diabetes, heart_failure]
  - kind: seizure
    any: [seizure]
    unless: [recovered]
  - kind: head_strike
    any: [head_injury]
    with: [anticoagulant, drowsiness, confusion, vomiting, weakness, syncope, severe headache]
  - kind: consciousness
    any: [unresponsive, syncope, hard_to_wake, sudden confusion]
  - kind: consciousness
    any: [drowsiness, confusion, pallor]
    with: [alarm, fumes]
    unless: [recovered]
  - kind: consciousness
    any: [fall]
    with: [speech_loss]
  - kind: bleeding
    any: [hemoptysis, hematemesis, severe bleeding, severe blood_in_stool, heavy_bleeding]
  - kind: bleeding
    any: [blood_in_stool]
    with: [dizziness, pallor, weakness, low_pressure]
  - kind: bleeding
    any: [bleeding]
    with: [not_improving, alarm, plea]
  - kind: missing_person
    any: [elopement]
    unless: [found]
  - kind: other
    any: [critical_slow_pulse, critical_fast_pulse, critical_low_pressure]
  - kind: other
    any: [high_glucose, high_temperature, low_temperature, low_pressure, high_pressure]
    with: [confusion, drowsiness]
  - kind: other
    any: [high_glucose]
    with: [vomiting, shortness_of_breath]
  - kind: other
    any: [high_pressure]
    with: [severe headache, vision_change, shortness_of_breath]
  - kind: other
    any: [slow_pulse, fast_pulse]
    with: [dizziness, shortness_of_breath, confusion, pallor]
  - kind: other
    any: [fall, injury]
    with: [immobile]
  - kind: other
    any: [fever, raised_temperature]
    with: [rigidity]
  - kind: other
    any: [fever, raised_temperature]
    with: [fast_breathing, low_pressure]
  - kind: other
    any: [severe burn, severe head_injury, danger]
