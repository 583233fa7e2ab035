# Conventional sizes of portions and household vessels.

# Keys are labels of the quantity group in cues/values.yaml.
percent:
  nothing: 0
  bites: 10
  quarter: 25
  third: 33
  half: 50
  two_thirds: 67
  three_quarters: 75
  nearly_all: 90
  all: 100

multiplier:
  quarter: 0.25
  half: 0.5
  ½: 0.5
  ¾: 0.75
  third: 0.33
  ⅔: 0.67
  most: 0.75
  couple: 2
  x2: 2

# The first measure that a phrase contains applies: "a bottle of Ensure" is a <shake>.
milliliters:
  ml: 1
  liter: 1000
  l: 1000
  <shake>: 237
  pint: 500
  quart: 946
  cup: 240
  cuppa: 240
  small cup: 150
  teacup: 150
  glass: 240
  small glass: 150
  tumbler: 240
  beaker: 200
  mug: 300
  can: 355
  cans: 355
  carton: 240
  bottle: 500
  small bottle: 330
