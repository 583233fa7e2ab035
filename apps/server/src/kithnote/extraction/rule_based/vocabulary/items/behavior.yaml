statement:
  agitation:
    - agitated, agitation, restless, restlessness, pacing, paced, fidget*, fidgety, antsy, unsettled
    - worked|wound|riled|keyed|het up, not settle, not sit|keep|stay still, not calm (down), frantic
    - wringing $possessive hands
    - pulling|picking|tugging at $possessive|the $clothes|sheets|blanket|tubing
    - in a (right|real) state, meltdown, climbing the walls, calling out, distressed
    - beside $reflexive, up and down (out) of|from $possessive chair|seat
    - in a tizzy|flap|tizz|lather, caged animal|tiger|lion, ants in $possessive pants
    - $keep (on) trying to get|climb|stand up|out, pull* at|out $possessive iv|lines|catheter|tube
    - hot tin|bricks, inconsolable, not be still, $unable (to) relax|settle*|settling, hyper, wired
    - flustered, ranting, yelling|shouting|screaming|hollering all|for|out|and
    - bang*|pound* on the door|table|wall|walls, $keep getting up|out, $keep packing, rocking back
    - in a frenzy, $get $reflexive in|into a state, ramped|amped|revved|stirred up, kicking off
    - hysterical, acting out
    - pluck*|pick*|fiddle* at|with the|$possessive
      bedclothes|covers|bedding|sheets|blanket|blankets|buttons|catheter|bandage
    - shouting|yelling|screaming in|during|through the night
  aggression:
    - aggressive, aggression, combative, is|was|got|became|getting|turned violent, lash* out
    - belligerent
    - hit|hits|hitting|slap*|punch*|kick*|bit|shove*|pushed|pinch*|scratched|smacked|struck (at)
      me|us|staff
    - hit|hitting|slap*|punch*|kick*|bit|shove*|pushed|pinch*|struck|grabbed the|her|his|a
      $staff|neighbor
    - took a swing, swung|swinging|swore|swearing|cursed|cursing|cussed|spat|spit|lunged ... at
    - abusive, threw|throwing ... at|across, throwing things, threaten* me|us|the|staff
    - threaten*|try* to hit|bite|kick|punch|slap, hostile, striking out
    - hitting|kicking|biting|yelling|screaming and hitting|kicking|biting|yelling|screaming|swearing
    - grabbed my, raised $possessive fist|hand|cane, got|getting|became|turned physical|nasty
    - swearing|cursing|spitting|scratching and kicking|hitting|yelling|shouting|spitting
    - called|calling me|us ($degree) (horrible|awful|terrible|nasty) names
    - punched|kicked|thumped the wall|door|table, cussed|cursed (me|us) out, went for me
    - threw $possessive|a|the plate|cup|cane|food|remote|tray|shoe|walker
    - whacked|walloped|clobbered|thumped|elbowed|attacked|swatted (at) me|us|the, pulled my hair
    - shook $possessive fist, dug|digging $possessive nails
    - strike|hit|punch|kick|bite|slap (the) $staff|me, twisted|squeezed my, threw ... on the $floor
    - slam* the|a door|doors, raging, in a rage, came at me, got in my face, push* me|us away
    - yell*|scream*|shout* at me|us|the|$possessive|everyone|staff|$person|him|people
    - yell*|scream*|shout* and swearing|cursing
  sundowning:
    - sundown*, sundowner, sundowners, sun downing, witching hour, evening|dusk confusion|agitation
    - as|when|once (the) sun goes|went|sets|set down, as|when|once it $get|started (getting) dark
    - late afternoon|day restlessness|agitation|confusion, evening restlessness|jitters|crazies
    - every evening|afternoon ... agitated|confused|restless
    - agitated|confused|restless ... at dusk|sunset|nightfall
    - afternoon|evening|dusk|oclock|dark ... want* to go home
    - want*|ask* to go home ... afternoon|evening|dusk|dark
    - worse|confused|agitated in the evenings|afternoons, evenings ... worst|hardest
    - after dark ... confused|agitated|restless
  wandering:
    - wander*, roam*, exit seeking, try* to leave|escape
    - try* to get out the|of (the) (front) door|house, walking the halls|hallways|house|corridors
    - try*|rattling (all) the (front) door|doors, $keep going|heading to|for the (front) door
    - found $object in the garage|yard|garden|driveway|hall|hallway at, up and about at $number am
    - prowling, walking around (the) (house) all night, room to room, into other ... rooms
    - at the (front|back) door in|with $possessive coat|bag|suitcase|purse|shoes
    - try* to go|get out|outside ... night|am, $keep trying to go out|outside|home
    - up walking around, walking around ... $number am, door alarm went
    - found $object ... middle of the night, $keep leaving $possessive room|bed, walking aimlessly
    - in|into (and) (out) (of) other ... rooms, in|into (and) (out) (of) neighbors rooms
  care_refusal:
    - $refuse|resist*|fought|fighting ...
      shower*|bath|bathe*|wash*|care|help|dress*|change*|shave*|teeth
    - would not (take|have|get) (in) (a|the|her|his)
      shower|bath|bathe|wash|dressed|changed|shave|washed
    - not let|allow me|us|anyone|anybody|staff|them, not let|allow the|her|his $staff, uncooperative
    - $refuse ...
      walker|cane|oxygen|cpap|therapy|physio|exercises|vitals|weighed|appointment|stockings
    - would not use|wear|do $possessive|the walker|cane|oxygen|cpap|exercises|hearing|stockings
    - resistive, shower|bath|care $refuse, noncompliant, non compliant, not cooperate*
    - resistant to care, would not let ... near|touch|help|wash|change
    - said no to ~ bath|shower|wash|help|care, sent the $staff away|packing|home
    - told the $staff to leave|go|get, push* my hand|hands away
    - would not (go|get) near the shower|bath|tub, would not be washed|changed|helped|moved
    - not (want|having) (a|her|his|to) shower|bath|bathe|wash
    - battle|fight ... shower|bath|wash|dressed, would not brush|change
    - $keep taking|pulling $possessive oxygen|mask|cannula off
    - would not $get|$go in|into the tub|shower|bath
    - would not put ... hearing|dentures|teeth|oxygen|stockings
    - would not wear|use ... $equipment|$underwear|dentures|mask
    - $refuse ... $equipment|dentures|$underwear|$toilet|toileting|turn*|reposition*
    - would not $go to the|$possessive $clinician|appointment|hospital
    - $refuse to go to|see the|$possessive $clinician|hospital, not have|having any of it
    - want* nothing to do with, dug|digging $possessive heels, bp|weight|vitals|fingerstick $refuse
    - fought|fighting|fights me, kicked|threw|locked the $staff out
    - not want to be touched|washed|changed|helped|moved|bathed
  disinhibition:
    - inappropriate, inappropriately, disinhibited, disinhibition, lewd, groped, groping, no filter
    - naked, expose* $reflexive, flashed the|a|her, strip* off|down|naked, masturbate*, made a pass
    - propositioned
    - rude|sexual|crude|vulgar|racist|dirty|offensive
      remark|remarks|comment|comments|jokes|things|advances
    - dropped|pulled (down) $possessive trousers|pants, undress* in public|front|the
    - took|taking (off) (all) $possessive $clothes|top (off) in front|public|the
    - said|saying ... rude|crude|filthy|vulgar|sexual
    - grabbed|pinched|patted|touched|slapped the|her|his|my ($staff) bottom|bum|butt|breast|breasts
    - try* to kiss, touching|playing (with) $reflexive, called ... fat|ugly, flirting with
    - hitting on the, stripped, swear*|swore|cursing in public|church|front
    - told ... $pronoun is|was fat|ugly|stupid
    - take*|took|taking $possessive clothes off ... everyone|public|outside
    - hands down $possessive pants, handsy, blurt*, came on to, suggestive, obscene, obscenities
  hoarding:
    - hoard*, stash*, squirrel* ... away, stockpile*, rummage*
    - hiding|hid|hides ... things|$food|money|mail
    - hidden|stuffed|tucked in|under|inside $possessive|the
      drawer|drawers|pillow|mattress|closet|purse|bed
    - found ... napkins|tissues|packets|food|rolls|spoons|cutlery|sandwiches in|under $possessive
      purse|drawer|drawers|bed|pillow|handbag|pockets
    - stuffing|tucking|hiding|putting ... in|under|into $possessive
      drawer|drawers|pockets|mattress|pillow|handbag|purse|bra
    - not throw (anything|them|it) away|out, not let me throw, piles of ... newspapers|mail|junk
    - pack rat, saving every
    - $pronoun|$be|$keep hiding|hid|hides|stuffing|collecting ...
      tissues|napkins|spoons|cutlery|purse|keys|packets|rolls
    - pockets|purse|drawer|drawers|handbag ... full|stuffed of|with
      tissues|napkins|food|packets|sugar
    - $keep collecting|hiding
