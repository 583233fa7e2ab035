# Limits on when a sign counts. All bounds are inclusive.

# The latest reading of the vital, in its canonical unit.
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
  fast_breathing: { item_code: respiratory_rate, min: 25 }
  very_fast_breathing: { item_code: respiratory_rate, min: 30 }
  critical_fast_breathing: { item_code: respiratory_rate, min: 36 }
  critical_low_temperature: { item_code: temperature, max: 34 }
  low_temperature: { item_code: temperature, max: 35 }
  raised_temperature: { item_code: temperature, min: 38 }
  high_temperature: { item_code: temperature, min: 39.1 }
  critical_temperature: { item_code: temperature, min: 40.5 }

# The first number in the cue.
cue_bounds:
  pill_count: { min: 7 }
  low_coma_score: { max: 13 }
  few_breaths: { max: 8 }
  many_breaths: { min: 36 }
  oxygen_range: { max: 70 }
  long_seizure: { min: 5 }
  long_bleeding: { min: 15 }

# Only these can be dismissed as long-standing or as having a harmless cause.
baseline_signs: facial_droop, one_sided_weakness, one_sided_deficit, slurred_speech,
  suspected_stroke, speech_loss, speech_change, face_change, limb_deficit, balance_loss,
  unsteady_gait, numbness, vision_change, word_finding_difficulty, swallowing_difficulty, confusion,
  drowsiness, vacant, shaking, rigidity, immobile, chest_pain, suspected_heart_attack,
  arm_or_jaw_pain, shortness_of_breath, wheezing, abnormal_breathing, air_hunger, cyanosis,
  blue_skin, deformity
