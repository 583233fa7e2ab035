# A normal form, and the spellings that are rewritten to it before any pattern is matched.
# Patterns must use the normal form. Hyphens between words are already spaces here.

# Contractions
can not: can't, cant, cannot, unable to, not able to, isn't able to, inability to, can no longer,
  cnt, cannae, canny, can't hardly, cant hardly, can't barely, canna, no can, hasn't been able to,
  haven't been able to, hasnt been able to, can't seem to, cant seem to, cannot seem to
could not: couldn't, couldnt, wasn't able to, wasnt able to, was unable to, was not able to,
  couldnae, couldn't hardly, couldnt hardly, couldn't seem to, couldnt seem to
did not: didn't, didnt, dint, didn, didnae, ddnt
does not: doesn't, doesnt, dosent, doesnae, disnae
do not: don't, dont
had not: hadn't, hadnt
has not: hasn't, hasnt, hasnae
have not: haven't, havent
is not: isn't, isnt, ain't, aint, isnae
are not: aren't, arent
was not: wasn't, wasnt, wasnae
were not: weren't, werent
would not: wouldn't, wouldnt, won't, wont, will not, wouldnae, willnae, winnae
should not: shouldn't, shouldnt
she is: she's, shes
he is: he's, hes
it is: it's, its
that is: that's, thats
there is: there's, theres
what is: what's, whats
i am: i'm, im
i have: ive
they are: theyre
will: "'ll"
are: "'re"
have: "'ve"
had: "'d"
going to: gonna
want to: wanna
out of: outta

# Everyday short forms
<filler>: ',uh,, ,um,, ,you know,, ,like,, ,well,, non bloody, nonbloody, non pitting'
and: '&'
at: '@'
with: w/, w, c̄
without: w/o, w/out
because: bc, b/c, cuz, coz, cos
when: wen
though: tho
through: thru
before: b4
great: gr8
again: agn
last: lst
take: tak
about: approx, approx., approximately, abt, roughly
somewhat: kinda, kind of, sorta, sort of
really: rly, realy
very: v
ok: okay, alright
nobody: no one, noone
anything: owt
nothing: nowt, nuthin, nothin
mom: mum, mother, mommy, mummy, mama, momma, mam, ma, moms, mums, amma, ammi, mammy, mami, maa,
  nanay
dad: father, daddy, papa, pops, dads, da, appa, abba, papi, baba, tatay, papaji
grandma: grandmother, granny, gran, nan, nana, nanna, grandmas, oma, abuela, nonna, mawmaw, mamaw,
  meemaw, memaw, dadi, nani, lola, grammy, bubbe, yiayia
grandpa: grandfather, grandad, granddad, gramps, grandpas, opa, abuelo, pawpaw, papaw, dada, dadaji,
  lolo, granda, grampa, nonno, poppy
doctor: dr, dr., doc, drs
patient: pt., mr., mrs., mr, mrs, ms.
neighbor: neighbour, another resident, another patient, other resident
neighbors: neighbours, other residents
breakfast: brekkie, brekky, bfast, bkfst, brkfst, bkfast, brunch
dinner: supper, evening meal, din
cocoa: hot chocolate
icecream: ice cream
yogurt: yoghurt
pajamas: pyjamas, pjs
pullup: pull ups
<shake>: ensure, ensures, boost, glucerna, fortisip, fortisips, complan, sustagen, nutrition shake,
  nutrition shakes, protein shake, protein shakes, ensure shake, ensure shakes, boost shake
<flaring>: acting up, playing up, flaring up, flared up, flare up, giving her trouble,
  giving him trouble, giving her grief, giving him grief, giving her gyp, giving him gyp,
  giving her hell, giving him hell, giving her fits, giving him fits, flaring, flared, flare
choking: chocking
choked: chocked
coughing: coffing, koffing
cough: coff, koff, cof
sore: soar
pale: pail
fell: falled, felled
feet: foots, feets
swollen: swole, swoll, swolled
losing: loosing
a lot: alot
little: lil
trouble: a hard time, a tough time, a difficult time, a harder time
nonstop: non stop
gray: grey
diarrhea: diarrhoea, diarhea, diarrea, diahrrea, diarreah, diarhoea, diahrea, diary a, dire rear,
  die a rhea
edema: oedema
feces: faeces
fecal: faecal
dyspnea: dyspnoea
odor: odour
color: colour
recognize: recognise, recognised, recognized, recognising, recognizing
nebulizer: nebuliser, neb, nebs, breathing treatment, breathing treatments, neb tx, neb treatment
medication: medications, med, meds, medicine, medicines, rx, prescription, 💊
eyedrops: eye drops
appointment: appt, appts, apt, appointments
wheelchair: w/c, wheel chair
vomited: threw up, thrown up, throws up, chucked up, upchucked, thew up, threw it up, through up,
  spat up, brought it all up, 🤮
vomit: throw up
vomiting: throwing up, throwin up, vomitings
nauseous: '🤢'
fever: '🤒'
urinate: pass urine, pass water, passed urine, passed water, passes urine, passes water,
  spend a penny, spent a penny
urinating: passing urine, passing water, spending a penny

# Times
today: tdy, 2day
yesterday: yday, yest, yesturday
tomorrow: tmrw, tmr, tomorow, tmw
tonight: tonite, 2nite
night: nite, nights, noc, nighttime
morning: morn, mornin
afternoon: arvo
am: a.m., a.m
pm: p.m., p.m
oclock: o'clock, o clock
monday: mon
tuesday: tue, tues
wednesday: wed, weds
thursday: thu, thur, thurs
friday: fri
day: days
week: weeks, wk, wks
2 week: a fortnight
hour: hours, hrs, h
minute: minutes, mins
1 hour: an hour, an hr, a whole hour, a good hour, a full hour, a solid hour
30 minute: half an hour, half hour, a half hour, 1/2 hour, 1/2 hr, half hr, half an hr
15 minute: quarter of an hour, a quarter of an hour
45 minute: three quarters of an hour
2 hour: a couple of hours, a couple hours, couple of hours, couple hours, couple hrs, a couple hrs

# Numbers and units
one hundred: a hundred
one thousand: a thousand
point 0: point zero, point oh
one oh: one zero
two oh: two zero
0 /10: zero out of ten, zero out of 10
no: zero, (-), -ve
forty: fourty
½: 1/2
quarter: 1/4, ¼, one quarter, one fourth, a fourth
third: 1/3, ⅓, one third
⅔: 2/3, two thirds
¾: 3/4, three quarters, three fourths, 3 quarters
/10: '/10, out of 10, out of ten, outta 10, on a scale of 10, on the pain scale,
  on a scale of 0 to 10, on a scale of 1 to 10, on a scale of zero to ten, on a scale of one to ten,
  on a scale of 0-10, on a scale of 1-10, on a scale from 0 to 10, on a scale from 1 to 10,
  on a 10 point scale, on a ten point scale, on the 0 to 10 scale, on a 0 to 10 scale,
  on a 1 to 10 scale, on a pain scale'
'%': percent, per cent, pct
kg: kgs, kilo, kilos, kilogram, kilograms
lb: lbs, pound, pounds
stone: st, stones
degrees: °, degree, deg
c: celsius, centigrade, ℃
f: fahrenheit, ℉
bpm: beats per minute, beats a minute, beats/min, beats
mmol: mmol/l, mmols, millimoles
mg/dl: mg/dl, mgdl
mmhg: mm hg
ml: mls, cc, ccs, milliliters, millilitres, mils, mil
liter: liters, litre, litres, ltr
oz: ounce, ounces, fl oz, fluid ounces, floz
cup: cups
two cup: to cups
cuppa: cuppas
glass: glasses
two glass: to glasses
mug: mugs
bottle: bottles
carton: cartons
beaker: beakers
pint: pints
ambulance: 911, 999, nine one one

# Clinical shorthand
complains of: c/o
short of breath: sob, s.o.b, s.o.b., soboe, sobe, doe, shortness of breath
nausea or vomiting: n/v, n&v, n+v
nausea or vomiting or diarrhea: n/v/d
diarrhea or vomiting: d&v, d+v, d/v
no fever: afebrile, apyrexial, apyrexic, afeb
abdomen: lower quadrant, upper quadrant
bm: number two, 💩, number 2
headache: h/a
heart attack: hart attack, heartattack
dry cough: non productive cough, nonproductive cough, unproductive cough, npc
left: lt, lt.
right: rt, rt.
signs: s/s, s/sx, sx
history of: h/o, hx of, hx, pmh, pmhx, s/p
due to: d/t, r/t
rule out: r/o
follow up: f/u, followup
discontinued: d/c'd, dc'd, d/cd, dcd
bowel and bladder: b&b, b/b
bilateral: bilat, b/l
alert and oriented: a&o, a/o, a+o, aao, a & o, alert & oriented
alert and oriented x1: a&ox1, aox1, aaox1, a/ox1
alert and oriented x2: a&ox2, aox2, aaox2, a/ox2
alert and oriented x3: a&ox3, aox3, aaox3, a/ox3, a&ox4, aox4, aaox4, a/ox4
x1: x1, 1 person, one person, 1pa, ax1, times one, times 1
x2: x2, 2 person, two person, 2pa, ax2, two people, 2 people, two of us, 2 of us, both of us,
  two carers, two aides, 2 staff, two staff, times two, times 2
x3: x3, x4, times three, times 3
bp: b/p, b.p., b p, blood pressure, blood pressures, nibp, b.p
a1c: a1c, hba1c, a one c
oxygen: o2, o 2, o two, 02, oh two sat, oh two level, oh two was, oh two is
sats: spo2, sp02, sao2, o2 sat, o2 sats, 02 sat, 02 sats, pulse ox, pulse oximeter, pulse oximetry,
  oxygen saturation, oxygen sat, saturation, saturations, pox, satting, saturating
temperature: temp, temps, temp., tmax, 🌡
temperature and pulse and respirations: tpr
sugar: sugars, blood sugar, blood sugars, suger, blood suger
pulse: puls, pluse
respirations: resps, respiration, respiratory rate, resp rate, breathing rate, respiration rate
water: h2o, h20
er: a&e, a and e, a & e, e.r., emergency room, emergency department, emergency dept, emerg,
  casualty
minimal assist: min assist, min asst, min assistance
assist: asst, assistance
independent: indep, independently, ind, independant, indep.
incontinent: incont, incont.
repositioned: t&p, t&r
unilateral: one side, one sided, 1 side
→: '->, -->'
