# Classes of words for the patterns in signs/. A sign is often a body part with a state.

present_tense: is, are, has, am, can, does, keeps, looks, seems, feels, sounds, now, still, hurts
past_tense: was, were, had, got, went, took, gave, fell, felt, did, could, hit, found, fainted,
  collapsed, passed, choked, stopped, turned, wandered, swallowed, drank
tensed: $present_tense, $past_tense
patient: $pronoun, $person, $spouse
patient_object: her, him, $person
owner: $possessive, my, the
failing: not, $hardly, $trouble, impossible, stopped, quit, no
phrase_end: $sentence_end, $comma, $pronoun, and, or, but, i, at, now, anymore, please, help, since,
  properly, just, what, her, his, so, today, this, even, only
statement_end: $sentence_end, $comma, and, but, i, anymore, any, today, tonight, alone, so, now
normal: fine, ok, normal, clear, good, symmetrical, equal
odd: $abnormal, oddly, weirdly, strangely, peculiar, wonky, bizarre
frightening: awful, terrible, horrible, dreadful, ghastly, scary, frightening, horrendous, deathly
many: lot, lots, load, loads, ton, tons, heaps, plenty, bunch, pile, handful, handfuls, fistful,
  dozen, dozens

# Brain
lateral: left, right, l, r, unilateral
limb: arm, leg, hand, foot, side, grip, lue, rue, lle, rle, extremity
facial_part: face, facial, mouth, smile, lip, cheek
drooping: droop*, droopy, sag*, saggy, lopsided, crooked, uneven, wonky, twisted, drop*, slack,
  melt*, slid, sliding, slipping, askew, skewed, sideways, slanted, squint, deviated, deviation,
  skew, squiffy, fallen, collapsed, asymmetry, asymmetric, distorted, contorted, bent, paralyzed,
  paralysed, slumped
powerless: weak, weakness, limp, floppy, flop*, dead, useless, paralyzed, paralysed, paralysis,
  flaccid, lifeless, dangle*, hanging, hangs, drag*, drift*, clumsy, sink*, sank, slack, jelly,
  wooden, uncoordinated, powerless, paresis
move: move*, lift*, raise*, use, using, work*, grip*, squeeze*
speak: speak*, talk*, spoke
speech: speech, word, words, sentence, sentences, $speak
garbled: garble*, jumble*, gibberish, gobbledygook, gobbledegook, scrambled, mangled, mush, mushy,
  unintelligible, incomprehensible, backwards, salad, garbage, babble, gobbledy
sight: vision, sight, eyesight
vanished: gone, lost, loss, disappear*, vanish*, black, blank, missing, blacked
wake: wake, wakes, waking, waken, wakening, woken, rouse*, arouse*, awaken*, rousable, arousable,
  revive*, stir*
respond: respond*, react*, responsive, response, reaction
stimulate: shake, shaking, shook, shaken, shout*, yell*, pinch*, slap*, poke*, prod*, nudge*
jerk: jerk*, twitch*, thrash*, convulse*, spasm*, jolt*, judder*

# Heart and breathing
pressure: pressure, pressing, tight, tightness, heavy, heaviness, squeeze*, crush*, vise, vice,
  gripping, clamp*, elephant, band, brick, bricks, uncomfortable, paining, explode*, full, fullness,
  cramp*, burst*, caving, knot, fist, constrict*, compress*, oppression, oppressive, burning, burns
clutch: clutch*, grab*, grip*, claw*, clasp*, grasp*, holding, holds
spread: radiate*, spread*, shoot*, travel*, going, goes, moving, running
breath: breath, breaths, breathe, breathes, breathing, respirations
labored: noisy, ragged, rasping, raspy, rattling, rattly, gurgly, bubbly, irregular, erratic, jerky,
  snorting, snoring, grunting, choppy, uneven, frantic, desperate, slowing, slowed, fading,
  sporadic, labored, laboured
blue: blue, bluish, blueish, bluey, purple, purplish, purply, violet, dusky, gray, grayish, greyish,
  slate
airway: throat, windpipe, airway
morsel: $food, $meal, piece, chunk, lump, bite, mouthful, grape, sweet, bread, sausage, bone, pill,
  tablet, denture, dentures, eating, nut, hotdog
swelling: $swollen, swole, puffed, puffing, ballooning, huge, enormous, doubled, massive, twice
reliever: inhaler, inhalers, nebulizer, puffer, puffs, albuterol, oxygen

# Injury
blood: blood, bleed, bleeds, bleeding, bled, nosebleed, epistaxis
pouring: pour*, gush*, spurt*, squirt*, spray*, pumping, pulsing, streaming, flowing, pooling,
  flooding, pissing, everywhere, nonstop, buckets, profuse, profusely, heavily, uncontrolled,
  uncontrollably, arterial, massive, copious
soak: soak*, saturated, drench*, sodden, fill*, full, covered
absorbent: towel, towels, bandage, bandages, gauze, dressing, dressings, pad, pads, cloth, cloths
strike: hit, hits, hitting, bump*, bang*, knock*, struck, crack*, smack*, whack*, bash*, smash*,
  wallop*, slam*, split, gash*, dunt*, blow
falling: fell, fall, falls, fallen, tumble*, slipped, tripped, toppled, crashed
deformed: shorter, shortened, rotated, deformed, deformity, misshapen
uncertain: not, no, nobody, unsure, unknown, dunno

# Poisoning and self-harm
ingest: swallow*, ate, eaten, eating, eat, drank, drunk, drink, drinking, ingest*, ingestion, chew*,
  downed, gulped, swig*, sipped, necked, consumed
dosing: take, took, taken, $ingest, popped
container: bottle, pack, packs, packet, packets, box, boxes, strip, strips, blister, blisters, jar,
  tub, organizer, organiser, dosette, pillbox, planner, vial, container, supply
high_risk_drug: insulin, morphine, oxycodone, oxy, hydromorphone, fentanyl, hydrocodone, methadone,
  tramadol, codeine, digoxin, lorazepam, alprazolam, diazepam, zolpidem, zopiclone, painkillers,
  antidepressants, tranquilizers, opioid, opioids, sleepers, sedatives
poison: bleach, detergent, poison, antifreeze, cleaner, cleaning, disinfectant, sanitizer,
  sanitiser, ammonia, pesticide, insecticide, weedkiller, weed, pellets, chemical, chemicals,
  battery, batteries, polish, tide, dishwasher, gasoline, petrol, kerosene, paraffin, turpentine,
  drano, lysol, windex, peroxide, rubbing, soap, shampoo, lotion, perfume, mouthwash, paint,
  thinner, fertilizer, denture, steradent, laundry, washing, remover, acetone, mothballs, toxic,
  poisonous, clorox, dettol, descaler, lye, meths, spirit, magnets, toadstools, solvent, lighter,
  screenwash, coolant, diesel, acid, caustic, glue, varnish, methanol, pod, pods, softener,
  fabuloso, conditioner, aftershave, cologne, camphor, foxglove, daffodil, bulbs, repellent, bait,
  deodorant, freshener
weapon: gun, pistol, rifle, shotgun, revolver, handgun, firearm, knife, rope, noose, blade, blades
self: $reflexive, myself
intend: going, want*, plan*, threaten*, try*, ready, decided, intend*, will, about, attempt*, means
death: die, dying, dead, death, suicide, suicidal
height: bridge, cliff, balcony, roof, ledge, tracks, overpass

# Caregiver strain
strained: exhausted, overwhelmed, drained, tired, stressed, struggling, drowning, shattered, alone,
  knackered, depressed, hopeless, helpless, lonely, frazzled, defeated, spent, trapped, isolated,
  resentful, weary, sinking, crumbling, broken, desperate, depleted, miserable, wrecked, overloaded,
  burnout, wreck, mess, guilty, failing, failure, useless, invisible, unraveling, unravelling,
  suffocating
emphasis: $degree, just, feeling, honestly, getting, beyond, absolutely, utterly, been, always,
  constantly, bone, dead, bloody, damn, physically, mentally, emotionally, a, all, also, like, such,
  simply, truly, seriously, literally

# Questions about the record
record_auxiliary: has, have, did, does, was, were
record_question_filler: $sentence_end, $determiner, $number, $weekday, $month, $person, $pronoun,
  has, have, had, did, does, was, were, been, get, got, there, ever, before, last, past, first,
  recent, recently, lately, today, yesterday, overnight, morning, night, day, week, month, months,
  year, in, on, of, since, at, all, so, far, more, other, new, episode, episodes, history, times,
  record*, report*, mention*, note*, log*, notice*, complain*, severe, bad, speech
urgent_word: now, just, still, stop*, overdose*, too, not
