topic:
  breakfast:
    - breakfast, $breakfast_food, morning meal
  lunch:
    - lunch, midday|noon meal
  dinner:
    - dinner
  snack:
    - dessert
  unspecified_meal:
    - $main_food, po|oral intake

statement:
  breakfast:
    - $eat ... breakfast|$breakfast_food, $food ... for|at breakfast, $eat ... $food ... for|at breakfast
    - breakfast (was|of) ... $food, breakfast eaten|done, good|big|light|small|hearty breakfast
  lunch:
    - $eat ... lunch, $food ... for|at lunch, $eat ... $food ... for|at lunch, lunch (was|of) ... $food
    - lunch eaten|done, good|big|light|small|hearty lunch
  dinner:
    - $eat ... dinner, $food ... for|at dinner|tea, $eat ... $food ... for|at dinner|tea
    - dinner (was|of) ... $food, dinner eaten|done, good|big|light|small|hearty dinner
    - ate|eaten|eat (all|half|most) (of) $possessive tea
  snack:
    - snack*, $eat ... $snack_food, $eat ... snack, $food ... for|as (a) snack, elevenses
    - $eat ... $food ... for|as (a) snack
  unspecified_meal:
    - ate, eaten, $eat ... $main_food, cleaned|cleared $possessive|the plate, eating well
  fluid_intake:
    - drank, sipped, sipping, sips, has|is|only drunk, $drink|had|having|finished|managed ... $beverage
    - took|gave|got|given|accepted|tolerated ... $vessel|can|ml|oz ... $beverage, drinking well|plenty
    - $vessel|can|ml|oz|liter|l (of) (orange|apple|cranberry|prune|iced|hot|warm|ginger) $beverage
    - $beverage|intake|hydration (intake|total|today|in) (is|was|so) (far|about) $number ml|oz|liter|l
    - cuppa, $number|an|a|half <shake>, $number ml|oz po|in|total|intake, $vessel|ml|oz to drink

  poor_appetite:
    - no|poor|little|low|zero|less|decreased|reduced|small|bad|diminished appetite, anorexia
    - appetite ... poor|down|gone|low|bad|off|terrible|decreased|reduced|worse|nonexistent|dropped
    - lost|losing|loss|lack (of|her|his) appetite, not (have|got|had) much|any|an (of) (an) appetite
    - not (feel|feeling|been|seem) (very|really|that|at) (all) hungry, off $possessive food, not eating
    - $hardly eating|eats, no|not interest|interested in food|eating, appetite ... not good|great|there
    - not want|wanting (to) (any|anything) (to) eat|food, not feel like eating, poor (po|oral) intake
    - eating (very|much|a) (lot) less|little|poorly, eat*|ate like a bird, would not eat anything
    - not eat|eaten much|well, ate (very) little|poorly, not fancy ... food|anything, full after
  swallowing_difficulty:
    - dysphagia, $trouble|not ... swallow|swallowing, swallow|swallowing ... $trouble|worse|effort|delayed
    - food|pill|pills|tablets|things|bread|meat ... stick|sticks|sticking|stuck|catching, pocket* food
    - cough*|splutter*|gag* on|with|after|when|while ($pronoun|thin|her|his) $beverage|$drink|swallow*
    - cough* every time $pronoun $drink|eats|swallows, pocketing, aspirate*, holding food in
  chewing_difficulty:
    - $trouble|not ... chew|chewing, chewing ... $trouble|hurts|slow|forever|ages, forever|ages to chew
    - dentures ... loose|slip*|rubbing, dentures ... not fit|fitting
  excessive_thirst:
    - thirsty, thirstier, thirst, polydipsia, parched, not get enough water, not get enough to drink
    - drinking constantly|nonstop|gallons|buckets, guzzling, $keep asking for water|drinks
  taste_change:
    - taste* ... metal|metallic|funny|off|weird|strange|wrong|different|bland|bitter|cardboard|odd|tin
    - metallic|metal|funny|bad|bitter|strange|weird|no taste, not taste, dysgeusia, taste change*
    - lost|loss|losing ... taste, nothing tastes, everything|food tastes
  dehydration_signs:
    - dehydrated, dehydration, eyes + sunken, skin ... tenting|tents, poor (skin) turgor, dried out
    - lips + cracked|dry|chapped, dry mucous membranes, not drinking (enough|much), $hardly drinking

ignored:
  times_of_day:
    - after|before|since|until|till|pre|post|ac|pc|by|around ($possessive) breakfast|lunch|dinner|tea
    - after|before|since (a|her|his) meal|meals|eating|food|snack, breakfast|lunch|dinner time|table
    - with|during|over ($possessive) breakfast|lunch|dinner|food|meals, after|before $pronoun ate
  not_eaten:
    - made|make|making|cook*|fix*|prepare* ($object|his|some) breakfast|lunch|dinner
    - in ($possessive|some) applesauce|pudding|yogurt|oatmeal, goose egg, egg on
