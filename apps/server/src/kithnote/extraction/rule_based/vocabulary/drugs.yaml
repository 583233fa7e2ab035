# A drug's generic name and its other names. A class before the generic name lets "water pill" or
# "insulin" find the circle's medication when the list has only one of that class.

diuretic: water pill, water pills, water tablet, water tablets, fluid pill, fluid tablet, diuretics
diuretic furosemide: furosemide, frusemide, lasix
diuretic bumetanide: bumetanide, bumex
diuretic torsemide: torsemide, torasemide, demadex
diuretic hydrochlorothiazide: hydrochlorothiazide, hctz
spironolactone: aldactone
metolazone: zaroxolyn
anticoagulant: blood thinner, blood thinners, thinners, anticoagulants, anticoagulated
anticoagulant warfarin: warfarin, coumadin, jantoven
anticoagulant apixaban: apixaban, eliquis
anticoagulant rivaroxaban: rivaroxaban, xarelto
anticoagulant dabigatran: dabigatran, pradaxa
anticoagulant edoxaban: edoxaban, lixiana, savaysa
anticoagulant enoxaparin: enoxaparin, lovenox, clexane
anticoagulant heparin: heparin
# Families call antiplatelet drugs blood thinners too, and they also matter after a head strike.
anticoagulant clopidogrel: clopidogrel, plavix
anticoagulant ticagrelor: ticagrelor, brilinta
aspirin: asa, ecotrin, baby aspirin
metoprolol: lopressor, toprol
carvedilol: coreg
bisoprolol: cardicor
atenolol: tenormin
propranolol: inderal
lisinopril: zestril, prinivil
ramipril: altace, tritace
enalapril: vasotec
perindopril: coversyl
losartan: cozaar
valsartan: diovan
candesartan: atacand
sacubitril: entresto
amlodipine: norvasc
diltiazem: cardizem
hydralazine: apresoline
digoxin: lanoxin
amiodarone: cordarone, pacerone
nitroglycerin: nitro, gtn, nitrostat
isosorbide: imdur
midodrine: proamatine
atorvastatin: lipitor
simvastatin: zocor
rosuvastatin: crestor
potassium: klor con, kcl

insulin: insulins
insulin glargine: glargine, insulin glargine, lantus, basaglar, toujeo, semglee
insulin detemir: detemir, insulin detemir, levemir
insulin degludec: degludec, insulin degludec, tresiba
insulin lispro: lispro, insulin lispro, humalog, admelog
insulin aspart: aspart, insulin aspart, novolog, novorapid, fiasp
insulin isophane: nph, humulin, novolin
metformin: glucophage
glipizide: glucotrol
gliclazide: diamicron
glimepiride: amaryl
sitagliptin: januvia
empagliflozin: jardiance
dapagliflozin: farxiga, forxiga
semaglutide: ozempic, rybelsus
dulaglutide: trulicity
glucagon: baqsimi, gvoke
levothyroxine: synthroid, thyroxine, levoxyl, eltroxin

acetaminophen: tylenol, paracetamol, panadol, apap, paracetamols, tylenols
ibuprofen: advil, motrin, nurofen
naproxen: aleve, naprosyn
diclofenac: voltaren, voltarol
celecoxib: celebrex
meloxicam: mobic
tramadol: ultram
codeine: co codamol, cocodamol
morphine: oramorph, roxanol, ms contin, zomorph
oxycodone: oxycontin, percocet, endone, roxicodone, oxynorm
hydrocodone: norco, vicodin
hydromorphone: dilaudid
fentanyl: duragesic
gabapentin: neurontin
pregabalin: lyrica
baclofen: lioresal
allopurinol: zyloprim

donepezil: aricept
memantine: namenda, ebixa
rivastigmine: exelon
galantamine: razadyne, reminyl
levodopa: sinemet, carbidopa levodopa, carbidopa/levodopa, carbidopa, madopar, rytary, l dopa,
  co careldopa, co beneldopa, c/l
ropinirole: requip
pramipexole: mirapex
rasagiline: azilect
entacapone: comtan
amantadine: symmetrel, gocovri
levetiracetam: keppra
lamotrigine: lamictal
valproate: depakote, epilim, divalproex
phenytoin: dilantin
quetiapine: seroquel
risperidone: risperdal
olanzapine: zyprexa
haloperidol: haldol
lorazepam: ativan
alprazolam: xanax
diazepam: valium
clonazepam: klonopin
midazolam: buccolam
sertraline: zoloft
citalopram: celexa
escitalopram: lexapro, cipralex
fluoxetine: prozac
duloxetine: cymbalta
venlafaxine: effexor
mirtazapine: remeron
amitriptyline: elavil
trazodone: desyrel
zolpidem: ambien
zopiclone: imovane
melatonin: circadin
meclizine: antivert

albuterol: salbutamol, ventolin, proair, rescue inhaler, blue inhaler
ipratropium: atrovent, duoneb, combivent
tiotropium: spiriva
budesonide: symbicort, pulmicort
salmeterol: advair, seretide
umeclidinium: trelegy, anoro, incruse
guaifenesin: mucinex, robitussin
prednisone: deltasone
prednisolone: orapred
dexamethasone: decadron
diphenhydramine: benadryl
cetirizine: zyrtec
loratadine: claritin
epinephrine: epipen, epi pen

omeprazole: prilosec, losec
pantoprazole: protonix
lansoprazole: prevacid
esomeprazole: nexium
famotidine: pepcid
alginate: gaviscon
calcium: tums, caltrate
ondansetron: zofran
prochlorperazine: compazine, stemetil
metoclopramide: reglan, maxolon
loperamide: imodium
macrogol: miralax, movicol, laxido, polyethylene glycol, restoralax
senna: senokot, sennosides
docusate: colace
bisacodyl: dulcolax
lactulose: duphalac
psyllium: metamucil, fybogel
tamsulosin: flomax
finasteride: proscar
oxybutynin: ditropan

amoxicillin: amoxil, augmentin
azithromycin: zithromax, z pack, zpack
cephalexin: keflex, cefalexin
ciprofloxacin: cipro
doxycycline: doxy
nitrofurantoin: macrobid
trimethoprim: bactrim, septra
penicillin: pen v
alendronate: fosamax
cholecalciferol: vitamin d, vitamin d3, vit d
cyanocobalamin: vitamin b12, b12
