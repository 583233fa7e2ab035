# Classes of words about people, the body, food and medication. A pattern uses one as $name.

person: mom, dad, grandma, grandpa, patient, pt, client, resident, res
spouse: husband, wife, hubby, partner, spouse, aunt, auntie, uncle
relative: sister, sisters, brother, brothers, son, sons, daughter, daughters, kid, kids, child,
  children, baby, toddler, grandson, granddaughter, grandkid, grandkids, grandchild, grandchildren,
  grandbaby, grandsons, granddaughters, niece, nephew, cousin, cousins, sis, bro, family, relatives,
  boyfriend, girlfriend, twins
tradesperson: plumber, electrician, handyman, gardener, mailman, postman, repairman, contractor,
  lawyer, vet, driver, landlord, cleaner
acquaintance: friend, friends, neighbor, neighbors, roommate, boss, coworker, colleague, visitor,
  visitors, buddy, pal, mate, mates, volunteer, lady, ladies, man, woman, guy, chap, bloke, fellow,
  gentleman, someone, somebody, everyone, everybody, $tradesperson
pet: dog, cat, puppy, kitten
clinician: doctor, doctors, gp, pcp, nurse, rn, dn, np, cardiologist, neurologist, oncologist,
  urologist, nephrologist, pulmonologist, podiatrist, chiropodist, dentist, optician, optometrist,
  ophthalmologist, audiologist, dermatologist, psychiatrist, geriatrician, endocrinologist, surgeon,
  rheumatologist, specialist, consultant, dietitian, physician, cardiology, neurology, oncology,
  urology, podiatry, md, hospice
staff: $clinician, aide, carer, carers, caregiver, cna, psw, hha, staff, therapist, pharmacist
thing: remote, phone, computer, ipad, laptop, app, website, portal, screen, tv, pharmacy, office,
  agency, insurance, company, plant, plants, weather, market, price, prices, leaves, signal, wifi,
  traffic, movie, paperwork, battery, car, truck, bus, train, table, sink, fridge, freezer, washer,
  dryer, dishwasher, printer, internet, email, bills, invoice, statement, suitcase, package, parcel,
  box, house, roof, door, window, lawn, tree, road, roads, laundry, show, book, news, game, team,
  leaflet, label, store, bank, service, line, queue, flight, radio, fence, flowers, rent, medicare,
  medicaid, form, forms, elevator, stock, hotel, work, job, coffee, tea, soup, video, pension,
  instructions, photo, picture, hat, keys, wallet, purse, handbag, scarf, gloves, checkbook
third_party: $relative, $acquaintance, $pet, $staff, $thing
person_reference: $person, her, his, him, she, he

head: head, forehead, temple, temples, skull, scalp
chest: chest, breastbone, sternum, substernal, retrosternal
back: back, spine, lumbar, tailbone, flank
joint: joint, joints, knee, knees, hip, hips, shoulder, shoulders, elbow, elbows, wrist, wrists,
  knuckle, knuckles, ankle, ankles
belly: stomach, belly, tummy, abdomen, abdominal, abd, abdo, gut, guts, epigastric, tum, pelvic,
  rlq, llq, ruq, luq, suprapubic
leg: leg, legs, calf, calves, thigh, thighs, shin, shins, ble, lle, rle, le
foot: foot, feet, heel, heels, toe, toes, sole, soles, bunion, pedal
arm: arm, arms, forearm, forearms, hand, hands, finger, fingers, fingertips, thumb, lue, rue, bue
face: face, facial, cheek, cheeks, lip, lips, tongue, eye, eyes, eyelid, eyelids, nose, chin, jaw
tooth: tooth, teeth, gum, gums, molar, dental
pressure_point: sacrum, sacral, coccyx, tailbone, buttock, buttocks, bottom, bum, butt, backside,
  heel, heels, hip
body: $head, $chest, $joint, $belly, $leg, $foot, $arm, $face, $pressure_point, neck, skin, groin,
  ear, ears, mouth, throat, rib, ribs, breast, breasts, armpit, toenail, nail, nails, muscle,
  muscles
organ: bladder, bowels, kidney, kidneys, lungs, liver, prostate, stoma, stump, scar, mole, veins,
  glands, toenails, fingernail, fingernails, eyesight, breathing, breath, waterworks, privates,
  testicle, scrotum, penis, vagina, nipple, navel, sinuses, eyebrow
pain: pain, pains, painful, ache*, achy, achey, hurt, hurts, hurting, sore, soreness, tender,
  tenderness, throb*, discomfort, agony, twinge, twinges, killing, stabbing, agonizing,
  excruciating, smarts, smarting, paining, pained
nagging: bother*, <flaring>
swollen: swollen, swelling, swelled, swell, swells, puffy, puffier, puffiness, edema, edematous,
  ballooned, balloons, sausages
urine: urine, pee, wee, urinary, catheter, foley
urinate: urinate*, urination, pee*, wee*, void*, micturition
incontinent: incontinent, incontinence
stool: stool, stools, poop*, poo, poos, pooed, bm, bms, feces, motion, motions, bowels, bowel
vomit: vomit*, emesis, puke*, barf*, spew*
sputum: sputum, phlegm, mucus, mucous, secretions, catarrh
toilet: toilet, bathroom, loo, commode, washroom, restroom, potty, bedpan, urinal, lavatory, bsc
underwear: pants, underwear, knickers, trousers, pad, pads, brief, briefs, diaper, diapers, depends,
  nappy, pullup, pullups, pajamas, nightgown, nightie, sheets, bedding
clothes: clothes, clothing, shirt, blouse, pants, trousers, socks, shoes, sweater, cardigan, jumper,
  buttons, coat, jacket, bra, pajamas, nightgown, nightie, stockings, zipper, laces, outfit
seat: bed, chair, armchair, recliner, wheelchair, couch, sofa, settee, car, seat
floor: floor, ground, carpet, pavement, sidewalk, tiles
place: kitchen, bedroom, room, hall, hallway, stairs, steps, shower, tub, bath, garden, yard,
  driveway, garage, porch, street, sidewalk, pavement, ice, lounge, basement
equipment: walker, wheelchair, rollator, cane, concentrator, cpap, bipap, nebulizer, hoyer, hoist,
  lift, stairlift, pump, tank, cylinder, tubing, cannula, machine, monitor, meter, glucometer, cuff,
  alarm, pendant, mattress, rail, rails, oximeter, sensor, scooter, catheter, foley, tube, brake,
  brakes, aid, aids, scale, thermometer, frame, bar, commode, ramp

eat: eat, eats, ate, eaten, eating, had, having, finish*, manage*, consumed, devoured, demolished,
  polished, wolfed, scoffed, nibble*, enjoyed, gobbled, scarfed, inhaled
meal: breakfast, lunch, dinner, meal, meals, food, snack
breakfast_food: oatmeal, porridge, cereal, toast, egg, eggs, pancake, pancakes, waffle, waffles,
  oats, weetabix, cornflakes, cheerios, granola, muesli, grits, bagel, omelet, omelette
snack_food: cookie, cookies, biscuit, biscuits, bikkies, cracker, crackers, yogurt, pudding, banana,
  apple, fruit, grapes, chips, crisps, popcorn, nuts, cake, muffin, scone, chocolate, jello,
  custard, icecream, pretzels, donut, pear, peaches, popsicle, applesauce, berries, strawberries,
  cheesecake, brownie, candy, toastie
main_food: soup, sandwich, salad, chicken, fish, pasta, rice, potato, potatoes, stew, casserole,
  pizza, burger, meatloaf, steak, meat, vegetables, veggies, noodles, spaghetti, curry, pie, roast,
  beans, mash, lasagna, chili, salmon, turkey, plate, tray, bowl, food, meal, meals, leftovers,
  idli, idlis, dosa, dosas, chapati, chapatis, chapatti, roti, rotis, dal, daal, dhal, khichdi,
  upma, poha, paratha, congee, tortilla, tortillas, tacos, tamales, dumplings, cornbread, greens,
  gumbo, sausage, bacon, pork, beef, lamb, ham, tuna, bread, fries, macaroni, quiche, sandwiches,
  sarnie, veg, peas
food: $breakfast_food, $snack_food, $main_food
drink: drink, drinks, drank, drunk, drinking, sip*, downed, gulped
beverage: water, tea, teas, coffee, coffees, juice, milk, soda, pop, coke, cola, lemonade, squash,
  cordial, broth, gatorade, pedialyte, lucozade, smoothie, milkshake, cocoa, ale, sprite, decaf,
  fluid, fluids, liquid, liquids, oj, latte, cuppa, <shake>, wine, beer, sherry, ovaltine, horlicks,
  cappuccino, seltzer, powerade, ribena, nectar
fraction: half, ½, quarter, ¾, third, ⅔, most
vessel: cup, teacup, glass, tumbler, beaker, mug, cans, carton, bottle, pint, quart
vessel_size: small, big, large, full, whole, tall, more, entire, nice, extra

named_medication: $drug, <medication>
medication: $named_medication, medication, pill, pills, tablet, tablets, tabs, capsule, capsules,
  dose, doses, inhaler, inhalers, puffer, puffers, nebulizer, injection, antibiotic, antibiotics,
  painkiller, painkillers, laxative, steroid, steroids, suppository, vitamin, vitamins, statin,
  eyedrops, puffs, softener, antacid, sedative, supplements, prn, enema, antidepressant, patch,
  syrup, reliever, killer, killers, shot, oxy, lozenge
purpose: pain, nausea, anxiety, sleeping, sleep, cough, seizure, bp, heart, allergy, sugar,
  diarrhea
give: give, gives, gave, given, giving, administer*, inject*
thing_verb: $link, $auxiliary, $keep, $come, $go, $give, $make, $take, fell, broke, died, stopped,
  started, weigh*, cost*, won, lost, need*, froze, crashed, collapsed, dropped, ran, lists
refuse: refuse*, refusal, decline*, reject*
vital: bp, pulse, hr, temperature, oxygen, sats, sat, sugar, glucose, weight, rate, pressure, pain,
  respirations
other_unit: mg, mcg, g, gram, grams, unit, units, u, iu, meq, year, years, yr, yrs, yo, y, cm, mm,
  dollars, bucks, quid, calories, carbs, lpm, th, nd, rd, s, ft, yards, meters, metres, seconds,
  sec, secs, times
counted: time, x, day, week, month, months, night, second, step, steps, feet, mile, miles, km,
  block, blocks, laps, inch, inches, pillow, pillows, people, bites, sips, spoons, spoonfuls,
  slices, pieces, reps, drops, episodes, +, $medication
medication_list: $medication, $determiner, $number, $comma, and, plus, also, of, mg, mcg, units
# The words that can stand between a verb and its object, as in "had most of her evening pills".
modifier: $determiner, $object, $degree, $number, $clock, $day_part, $vessel, $vessel_size, $food,
  $beverage, $medication, $person, $meal, of, all, most, half, ½, ¾, ⅔, quarter, third, none, few,
  couple, bite, bites, spoonfuls, mouthfuls, sips, slice, slices, piece, pieces, helping, portion,
  %, about, around, only, just, almost, nearly, maybe, like, hardly, barely, no, and, or, also,
  every, last, first, second, usual, regular, daily, noon, bedtime, lunchtime, midday, scheduled,
  oclock, good, great, decent, hearty, light, late, early, hot, cold, warm, scrambled, boiled,
  fried, cooked, mashed, grilled, cheese, ham, tuna, tomato, orange, cranberry, prune, ginger, iced,
  diet, herbal, green, thickened, lot, lots, plenty, much, enough, can, ml, oz, liter, l, mg, mcg,
  g, unit, units, u, rescue, new, other, oral, iv, po, liquid, acting, long, short, strength, pain,
  bp, heart, nausea, anxiety, sleeping, sleep, cough, sugar, seizure, allergy, thyroid, diabetes,
  parkinson, parkinsons, memory, cholesterol, eye, -, to, rest, yesterday, today, tomorrow, tonight

after_missing: $sentence_end, $comma, $pronoun, and, again, since, for, from, i, we, please, help,
  what
