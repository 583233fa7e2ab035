topic:
  heart_rate:
    - pulse (rate), heart (rate), heartrate, heartbeat, hr, p, pr, apical, tachycardic, tachy, brady
    - ticker, ap $number, rhythm ... rate, rate (of|is|was) $number ($comma|and) regular|irregular
    - sinus tach|brady|rhythm, palpitations|afib|fib|flutter|tachycardia (with) (a) rate
    - heart|cardiac ... $comma|and ($determiner) rate
  blood_pressure_systolic:
    - bp, pressure, systolic, sbp, top (number), cuff, upper number
  blood_pressure_diastolic:
    - diastolic, dbp, bottom|lower number, bottom $number, on the bottom
  temperature:
    - temperature, t, thermometer, fever, fevers, febrile, pyrexia, feverish, burning up
    - feels|felt ($degree) hot|warm, running a $number
    - $pronoun|$person (is|was|has) (been|still) running $number
  oxygen_saturation:
    - sats, sat, oxygen, oximeter, ox, desat*, desaturate*, room air, ra
    - finger thing|thingy|clip|monitor|gadget|probe|reader
  respiratory_rate:
    - respirations, rr, resp, breaths, r $number, breathing (at|about) $number
    - breathing (at|about) $number times a|per minute
    - breathing (is|was) fast|slow|rapid|quick ($comma) (at|about|around) $number a|per minute
    - breathing|respiratory|lungs ... $comma|and ($determiner) rate
  blood_glucose:
    - sugar, glucose, bg, bgl, bs, bsl, cbg, fsbs, fsbg, fbs, fbg, rbs, fs, gluc, glucometer, meter
    - fingerstick, finger stick|prick, accucheck, accu chek|check, dexcom, libre, cgm, fasting
    - bm (is|was|of) $number, bloods, hypo, $possessive levels|level
    - prick*|stuck|poked $possessive finger
  weight:
    - weight, weigh*, wt, wgt, scale, scales, gain*|lost|up|down (about|another|by) $number|a lb|kg
    - weights, put on (about|another) $number|a lb|kg, $number lb|kg heavier|lighter
    - gained|lost|up|down another lb|kg

statement:
  blood_glucose:
    - meter|glucometer|dexcom|libre|cgm (just|only|is|now|still) $say|read*|show*|flash* high|low
    - meter|glucometer|dexcom|libre|cgm|sugar|glucose|bg|bgl|bs|cbg|fsbs|fingerstick ... hi|lo
    - it (just|only|is|now|still) says|said|saying|read*|show* hi|lo, reading (of|is|was) hi|lo

ignored:
  not_a_reading:
    - sat in|on|out|outside|down|up|with|by|for|there|at, sugar free, on top, top of, t shirt
    - by heart, heart failure|doctor|attack, bear|bearing weight
    - arterial|venous|pulse|intracranial|eye|water|tire|airway pressure, fall|pain|coma|braden scale
    - room|house|water|bath|outside temperature, target|goal|dry|ideal weight, sliding scale
    - glucose|sugar tab|tabs|tablet|tablets|gel|cube|cubes|packet|packets|water|drink
    - oxygen tank|bottle|cylinder (is|was) (at|down) (to) $number %
    - $vital (was|is) not done|taken|checked|obtained|measured|recorded
    - not (get|obtain|take|check|do) ($possessive|a) $vital
