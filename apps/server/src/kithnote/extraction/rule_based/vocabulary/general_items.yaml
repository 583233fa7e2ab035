# A general item, and the specific items that it merges into when both are mentioned together.

pain: headache, chest_pain, back_pain, neck_pain, joint_pain, abdominal_pain, leg_pain, foot_pain,
  muscle_cramps, ear_pain, tooth_pain, sore_throat, painful_urination, mouth_sores
swelling: leg_swelling, abdominal_swelling
weakness: one_sided_weakness
bleeding: hemoptysis, hematemesis, blood_in_stool, blood_in_urine
wound: pressure_sore, burn
injury: head_injury
bowel_movement: diarrhea, constipation, blood_in_stool, bowel_incontinence
unspecified_meal: breakfast, lunch, dinner, snack
sleep: nap
outing: medical_appointment, spiritual_activity, emergency_visit
