statement:
  pain:
    - pain, pains, painful, ache*, achy, achey, hurts, hurting, sore, soreness, tenderness
    - throbbing, discomfort, agony, wince*, grimace*, moan*|groan* when|with|in, myalgia, myalgias
    - neuralgia, $arm|rib|ribs|side|jaw|eye|eyes|groin|muscles|everything|it hurt|tender
    - hurt all over, cried|cries|crying|yelled|screamed|yelps (out) in|with pain, said|says ow|ouch
    - uncomfortable, $named_medication for (the|her|his) pain, flinch*, throbs, paining
    - they hurt|tender, it|they $be ($degree) tender, $say it hurt, yelp*, whimper*
    - $say ... hurt $sentence_end|$comma, $arm|rib|ribs|jaw|groin|body|muscles ... $nagging|killing
    - $unable (to) get|getting comfortable, guarding, shooting|stabbing|gnawing feeling|sensation
    - cry* out when|if|every|$sentence_end, stitch in $possessive side
  headache:
    - headache, headaches, headachy, migraine, migraines, cephalgia, $head + $pain
    - head ... pounding|splitting|thumping|banging, pounding|splitting|thumping|bad head, of ha
    - vise|vice|band|jackhammer|hammer|pressure|drum ... $head
    - pressure|pain behind $possessive eyes, head ... explode*|burst*|split, $head ... $nagging
    - head ... in a vise|vice, $named_medication for (the|her|his) headache
    - head ... pounds|pounded|hammering|bursting|exploding
    - holding|clutching|rubbing $possessive head|temples|forehead, sinus pain, heavy head
    - head $link heavy, complain* about|of $possessive head
  chest_pain:
    - $chest + $pain, angina, cp, heart hurts|pain|pains
    - clutch*|grab*|holding (at) $possessive chest|heart
    - $chest +
      pressure|tight|tightness|tightening|heaviness|squeeze*|crush*|vise|vice|clench*|constrict*
    - $chest ... heavy, heavy chest, heavy feeling|sensation ... $chest
    - weight|band|brick|bricks|belt|ton|rock|strap|knife ... on|around|across $possessive|the|my
      chest
    - burning ... $chest, $chest ... constricted|gripping|$nagging, fist ... chest
    - sitting|pressing|standing on $possessive ribs|chest, rubbing $possessive chest
    - complain* about|of $possessive chest, $chest $feel $abnormal
  back_pain:
    - backache, backaches, lumbago, sciatica, lbp, back|spine|lumbar|tailbone|flank $pain|$nagging
    - $possessive|lower|upper|low|my|$person back ... $pain|$nagging, back $link ... $pain|$nagging
    - $pain ... $possessive|the|my|lower|upper|low|mid|in|to $back
    - sore|bad|aching|achy|painful back, back and|or ($possessive) ($side) $body ($link) $pain
    - back (went|is|gone) out, back spasm*, done|did|put $possessive back in|out
    - threw|thrown $possessive back out, bad back
    - tweaked|wrenched|strained|pulled|hurt $possessive (lower) back, because of $possessive back
    - $possessive back $link ($degree) bad|terrible|awful|worse|murder, down in $possessive|the back
    - holding|rubbing|clutching $possessive (lower) back
    - complain* about|of $possessive (lower) back, back ... seized|locked up
    - $pain ... $possessive kidney|kidneys
  neck_pain:
    - neck + $pain|$nagging, crick ... neck, neckache, cricked
    - tweaked|wrenched|strained $possessive neck, kink ... neck, not turn $possessive head|neck
  joint_pain:
    - $joint + $pain, $joint|arthritis|gout ... $nagging, arthritis ... $pain|bad|worse, arthralgia
    - $joint $link ($degree) bad|terrible|awful|murder, bad $joint today|again
    - gout ... back|attack|bad, complain* about|of $possessive ($side) $joint
    - favoring|favouring|nursing $possessive ($side) $joint
    - rubbing|holding|clutching $possessive ($side) $joint
    - $joint ... grinding|screaming|grumbling|cranky
  abdominal_pain:
    - $belly + $pain, stomachache, bellyache, tummyache, $belly + cramp*, colic, griping
    - holding|clutching|guarding $possessive $belly, $belly ... $nagging
    - $belly ... knots|knife|gnawing|burning, complain* about|of $possessive $belly
    - gas|wind pain|pains, rubbing $possessive $belly, $pain under|below $possessive ribs
    - $belly ... griping|spasm*
  leg_pain:
    - $leg + $pain, $leg ... $nagging, claudication, complain* about|of $possessive ($side) $leg
    - rubbing $possessive ($side) $leg, shooting ... down $possessive|the ($side) $leg
  foot_pain:
    - $foot + $pain, $foot ... $nagging|burning|burn, plantar fasciitis, $foot ... on fire
    - walking on (broken|hot) glass|coals|needles|pebbles
    - complain* about|of $possessive ($side) $foot
  muscle_cramps:
    - cramp*, crampy, spasm*, charley|charlie horse|horses, $leg|muscle|muscles seized|knotted up
    - toes|$leg|foot|hand|hands ... curl*|lock*|knot* up, knot|knots in $possessive $leg
  ear_pain:
    - earache, earaches, otalgia, ear|ears + $pain|$nagging
    - tug*|pull*|holding|rubbing (at|on) $possessive ($side) ear
  tooth_pain:
    - toothache, toothaches, $tooth + $pain|$nagging

severe:
  chest_pain:
    - elephant|truck|someone|somebody|something ... on $possessive|the|my chest

ignored:
  figures_of_speech:
    - a|such (a|real|royal|total) pain in the neck|butt|ass|arse|backside|bum|rear, what|such a pain
    - is|was|being a (real|royal|total) pain, is|was|what|such a (real|total|big|huge) headache
    - sore subject|point|loser, hurt|hurts $possessive|my feelings, not hurt to, sight for sore eyes
    - pain clinic|doctor|specialist|team|management, painful to watch|see, killing time
    - hurts to see, hurts|pains me, $give me|us a headache|migraine
    - withdraw*|respond*|response|localize*|eyes|flexion|extension|arouse*|opens (only) from|to
      pain|painful
    - pain goal|education
