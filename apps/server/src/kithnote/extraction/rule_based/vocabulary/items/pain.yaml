statement:
  pain:
    - pain, pains, painful, ache*, achy, achey, hurts, hurting, sore, soreness, tenderness, throbbing
    - discomfort, agony, wince*, grimace*, moan*|groan* when|with|in, myalgia, myalgias, neuralgia
    - $arm|rib|ribs|side|jaw|eye|eyes|groin|muscles|everything|it hurt|tender, hurt all over
  headache:
    - headache, headaches, headachy, migraine, migraines, cephalgia, h / a, $head + $pain
    - head ... pounding|splitting|thumping|banging, pounding|splitting|thumping|bad head, of|denies ha
  chest_pain:
    - $chest + $pain, angina, cp, heart hurts|pain|pains, clutch*|grab*|holding (at) $possessive chest
    - $chest + pressure|tight|tightness|tightening|heavy|heaviness|squeezing|crushing|vise|vice
    - elephant|weight|band|brick|sitting ... on|around|across $possessive|the|my chest
  back_pain:
    - backache, backaches, lumbago, sciatica, lbp, back|spine|lumbar|tailbone|flank $pain|$nagging
    - $possessive|lower|upper|low|my|$person back ... $pain|$nagging, back $link ... $pain|$nagging
    - $pain ... $possessive|the|my|lower|upper|low|mid|in|to $back, sore|bad|aching|achy|painful back
    - back and|or ($possessive) ($side) $body ($link) $pain, back (went|is|gone) out, back spasm*
  neck_pain:
    - neck + $pain|$nagging, crick ... neck, neckache, cricked
  joint_pain:
    - $joint + $pain, $joint|arthritis|gout ... $nagging, arthritis ... $pain|bad|worse, arthralgia
  abdominal_pain:
    - $belly + $pain, stomachache, bellyache, tummyache, $belly + cramp*, colic, griping
    - holding|clutching|guarding $possessive $belly, $belly ... $nagging
  leg_pain:
    - $leg + $pain, $leg ... $nagging, claudication
  foot_pain:
    - $foot + $pain, $foot ... $nagging|burning|burn, plantar fasciitis, $foot ... on fire
  muscle_cramps:
    - cramp*, crampy, spasm*, charley|charlie horse|horses, $leg|muscle|muscles seized|knotted up
  ear_pain:
    - earache, earaches, otalgia, ear|ears + $pain|$nagging
  tooth_pain:
    - toothache, toothaches, $tooth + $pain|$nagging

ignored:
  figures_of_speech:
    - a|such (a|real|royal|total) pain in the neck|butt|ass|arse|backside|bum|rear, what|such a pain
    - is|was|being a (real|royal|total) pain, is|was|what|such a (real|total|big|huge) headache
    - sore subject|point|loser, hurt|hurts $possessive|my feelings, not hurt to, sight for sore eyes
    - pain clinic|doctor|specialist|team|management, painful to watch|see, killing time, hurts to see
