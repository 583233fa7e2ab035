# A general item, and the specific item that it becomes at each site. A site is a pattern term.

pain:
  headache: $head
  chest_pain: $chest
  back_pain: $back
  neck_pain: neck
  joint_pain: $joint
  abdominal_pain: $belly
  leg_pain: $leg
  foot_pain: $foot
  ear_pain: ear|ears
  tooth_pain: $tooth
  sore_throat: throat

swelling:
  leg_swelling: $leg|$foot|ankle|ankles
  abdominal_swelling: $belly
