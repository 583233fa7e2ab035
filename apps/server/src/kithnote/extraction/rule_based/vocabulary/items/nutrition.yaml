topic:
  fluid_intake:
    - drink, drinks, drinking, fluid, fluids, liquids, hydration
  breakfast:
    - breakfast, $breakfast_food, morning meal
  lunch:
    - lunch, midday|noon meal
  dinner:
    - dinner
  snack:
    - dessert
  unspecified_meal:
    - $main_food, po|oral intake, trays

statement:
  breakfast:
    - $eat ~ breakfast|$breakfast_food, $food ... for|at breakfast
    - $eat ~ $food ... for|at breakfast, breakfast was|of|- ~ $food, breakfast eaten|done
    - good|big|light|small|hearty breakfast
    - bite|bites|spoonful|spoonfuls|mouthfuls|half|bowl|slice ~ $breakfast_food
    - a little|tiny|decent|proper|huge breakfast, breakfast ($number|some) $food
    - breakfast went|was (down) well|fine|good|ok|great
  lunch:
    - $eat ~ lunch, $food ... for|at lunch, $eat ~ $food ... for|at lunch, lunch was|of|- ~ $food
    - ate|eat|eaten|polished|wolfed|picked ... lunch, $eat ... for lunch, lunch eaten|done
    - good|big|light|small|hearty lunch, a little|tiny|decent|proper|huge lunch
    - lunch ($number|some) $food, lunch went|was (down) well|fine|good|ok|great
  dinner:
    - $eat ~ dinner, $food ... for|at dinner|tea, $eat ~ $food ... for|at dinner|tea
    - dinner was|of|- ~ $food, dinner eaten|done, good|big|light|small|hearty dinner
    - ate|eaten|eat (all|half|most) (of) $possessive tea, a little|tiny|decent|proper|huge dinner
    - dinner ($number|some) $food, dinner went|was (down) well|fine|good|ok|great
  snack:
    - snack*, ate|snacked ... $snack_food, $eat ~ $snack_food, $eat ~ snack
    - $food ... for|as (a) snack, elevenses, $eat ~ $food ... for|as (a) snack
    - just|only (some) $snack_food, graze* on ~ $food
  unspecified_meal:
    - ate, eaten, ate ... $main_food, $eat ~ $main_food, cleaned|cleared $possessive|the plate
    - eating well, bite|bites|spoonful|spoonfuls|mouthfuls|half|bowl ~ $main_food
    - $hardly touched anything|food, eating like a horse|champ|trooper
    - eating fine|better|great|normally|ok, wolfed|scarfed|gobbled|polished it down|off|up
    - $number|a full|good|proper|decent meal|meals
  fluid_intake:
    - drank, sipped, sipping, sips, has|only drunk, is drunk ~ $beverage|$vessel
    - $drink ... $beverage, got ~ $beverage into|down|in $object, drinking well|plenty
    - $vessel|can|ml|oz|liter|l ~ $beverage, had|having|finish*|managed|gave ~ $beverage
    - $beverage|intake|hydration (intake|total|today|in) (is|was|so) (far|about) $number
      ml|oz|liter|l
    - cuppa, $number|an|a|half (whole) <shake>, $number ml|oz po|in|total|intake
    - $vessel|ml|oz to drink, a pot of tea|coffee, kept down ~ $beverage, $number ml|oz so far
    - $number ml|oz (of) oral|by intake|fluids|mouth, $number ml|oz orally
    - $number ml|oz taken|consumed|drunk, <shake> x1|x2

  poor_appetite:
    - spat|spit|spits|spitting out ($possessive|the) $meal
    - no|poor|little|low|less|decreased|reduced|small|bad|diminished appetite, anorexia
    - appetite ... poor|down|gone|low|bad|off|terrible|decreased|reduced|worse|nonexistent|dropped
    - lost|losing|loss|lack (of|her|his) appetite, not (have|got|had) much|any|an (of) (an) appetite
    - not (feel|feeling|been|seem) (very|really|that|at) (all) hungry, off $possessive food
    - not eating, $hardly eating|eats, no|not interest|interested in food|eating
    - appetite ... not good|great|there, not want|wanting (to) (any|anything) (to) eat|food
    - not feel like eating, poor (po|oral) intake, eating (very|much|a) (lot) less|little|poorly
    - eat*|ate like a bird, would not eat anything, not eat|eaten much|well
    - ate (very) little|poorly, not fancy ... food|anything, full after
    - push* ($possessive|the) food|it|dinner|lunch around, nothing appeals|tempts
    - nothing sounds|looks good, would not eat .|$comma|and|much|today|or, turn* $possessive nose up
    - gone off ($possessive) food|eating, not (be) tempted, not tempt $object
    - $trouble (to) get|getting $object to eat, picking at ($possessive) food
    - not face food|eating|anything, no desire ... eat|food, food ... not appeal|interest
    - not bothered about|with food, $refuse to eat .|$comma|and|or|anything|today, stopped eating
    - eating next to nothing, not (even) look at food, not taking ($possessive|any) food|meals
    - no eat|eats|eating, not eat|ate|eaten nothing
    - beg*|coax*|force*|push*|nag*|bribe* $object to eat, push* the|$possessive plate|tray|food away
    - picky, picks|picked|peck* at ($possessive) food|meals|everything
    - not much of an appetite|eater, $hardly (any) appetite, $hardly touch* ($possessive) food|meals
    - $say $pronoun is|was full, fills|filling|full (up) quickly|fast|easily
    - $lose interest in food|eating
    - appetite ... small|smaller|less|zilch|fading|lacking|minimal|awful|lousy
    - not eat|eaten|eating enough|properly, leaving|leaves ... $possessive food|meals
    - skipping meals, living on, intake ... poor|down|low, not $get $object to eat
    - $refuse (all) food|meals, eating ... not good|great, only want* sweets
    - not finishing ($possessive) meals|food|anything
    - not (had|eaten) anything (to) (eat) since|all|for, not had anything to eat
    - not fussed|keen about|on|with food|eating, off $possessive tucker|grub|feed
    - not want nothing to eat, no energy or appetite, no appetite or energy
    - not open $possessive mouth for|to $meal|eat
  swallowing_difficulty:
    - dysphagia, $trouble|not ... swallow|swallowing
    - swallow|swallowing ... $trouble|worse|effort|delayed
    - food|pill|pills|tablets|things|bread|meat ... stick|sticks|sticking|stuck|catching
    - pocket* food
    - cough*|splutter*|gag* on|with|after|when|while ($pronoun|thin|her|his)
      $beverage|$drink|swallow*
    - cough* every time $pronoun $drink|eats|swallows, pocketing, aspirate*, holding food in
    - $trouble (to) get|getting ~ food|$medication|it|them|anything down
    - food|pills|it ... not go down, sputter*|splutter*|gag* on|with
    - $number|several goes|tries|attempts to swallow, wet|gurgly voice
    - cough* (a) (lot) during|at|with meals|meal, they $keep getting stuck
    - stuck in $possessive throat
    - $beverage|food|eating|drinking $make $object cough|splutter|sputter|gag
    - cough*|splutter*|sputter* ... while|when|after ($pronoun) eat*|drink*
    - holds|held|holding|$keep ~ food|it|$medication in $possessive mouth|cheek|cheeks
    - food ... in $possessive cheek|cheeks, lump in $possessive throat when
    - swallow* twice|several|repeatedly, $food|$beverage ... not go|going down, $food ... $get stuck
    - hard time swallowing, gag* when|while $pronoun eat*|drink*|swallow*
  chewing_difficulty:
    - $trouble|not ... chew|chewing, chewing ... $trouble|hurts|slow|forever|ages
    - forever|ages to chew, dentures ... loose|slip*|rubbing, dentures ... not fit|fitting
    - chews|chewing|chewed forever|endlessly, gumming, not manage|bite ... meat|steak|crusts
    - too tough|hard to chew, chew* ... same mouthful|bite|piece, chew* and chew*
    - chew* ... spat|spit*, dentures ... hurt*|click*|falling, only (eat|eats|manage|manages) soft
  excessive_thirst:
    - thirsty, thirstier, thirst, polydipsia, parched, not get enough water, not get enough to drink
    - drinking constantly|nonstop|gallons|buckets, guzzling, $keep asking for water|drinks
    - drinking like a fish|camel, constantly|always asking for water|drinks|a, not stop drinking
    - glass after glass, not quench, gulping (down) water, chugging water
    - forever|constantly|always|$keep asking|begging for (a|more) drink|water|ice
  taste_change:
    - taste* ...
      metal|metallic|funny|off|weird|strange|wrong|different|bland|bitter|cardboard|odd|tin
    - metallic|metal|funny|bad|bitter|strange|weird|no taste, not taste, dysgeusia, taste change*
    - lost|loss|losing ... taste, nothing tastes, everything|food tastes
    - taste*|sucking|mouth ... pennies|coins|copper|chemicals|sawdust, no flavor|flavour, flavorless
    - tasteless, taste* of|like nothing, taste* ... same|awful|horrible|soapy|soap, taste buds
    - not taste* right|good|same|like|normal
    - taste* ... salty|sweet|sour|bad|gross|nasty|rotten to $object, sense of taste
    - food|everything is like cardboard|sawdust|paper|metal
  dehydration_signs:
    - $refuse (all) ($possessive) drinks|fluids|liquids, had|have|having to push fluids
    - dehydrated, dehydration, eyes + sunken, skin ... tenting|tents, poor (skin) turgor, dried out
    - lips + cracked|dry|chapped, dry mucous membranes, not drinking (enough|much), $hardly drinking
    - not (had|drunk|drank|drink) much|enough|anything to drink
    - not drink|drunk much|enough|anything, skin stays|stayed (up|pinched|tented), sunken
    - dry as a bone|chip, $hardly drunk|drank (anything|any)
    - would not drink $sentence_end|$comma|anything|much|and|or, not get $object to drink
    - mucous membrane|membranes ... dry|tacky, drinking|drank|drinks (very) less|little
    - not (had|getting|taking) enough fluid|fluids|water|liquids
    - $trouble (to) $get ($object) (to) drink|fluids, fluid|fluids (intake) ... low|poor
    - poor|low fluid intake, $refuse (to) drink|fluids|water|drinks, $hardly (had) anything to drink
    - $hardly any fluids|water, skin ... not bounce|spring back
    - turgor ... tented|tenting|poor|decreased|reduced, mucosa + dry|tacky, tented skin
    - not touch*|had|drunk a drop, $hardly|not had a thing|drop|sip to drink

ignored:
  times_of_day:
    - after|before|since|until|till|pre|post|ac|pc|by|around ($possessive)
      breakfast|lunch|dinner|tea
    - after|before|since (a|her|his) meal|meals|eating|food|snack, breakfast|lunch|dinner time|table
    - with|during|over ($possessive) breakfast|lunch|dinner|food|meals, after|before $pronoun ate
  not_eaten:
    - made|make|making|cook*|fix*|prepare* ($object|his|some) breakfast|lunch|dinner
    - in ($possessive|some) applesauce|pudding|yogurt|oatmeal, goose egg, need* a <shake>
    - a <shake> up|out|to|from|in|of, <shake> that|she|he, iv|intravenous fluid|fluids
    - $number ml per|/ hr|hour, $number ml $number hour
    - serous|serosanguinous|serosanguineous|bloody|yellow fluid, to give $object a <shake>
    - fluid restriction|limit|goal|overload|retention|balance|bolus
    - food in the fridge|house|cupboard|cupboards|freezer
