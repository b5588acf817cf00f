# The key is the comparison key of a series, so an index's base period is part of it.
index (1970 Q1 = 100):
  kind: index
  name: [Index (1970 Q1 = 100), 指數（1970年第1季 = 100）]
index (1989 Q4 = 100):
  kind: index
  name: [Index (1989 Q4 = 100), 指數（1989年第4季 = 100）]
index (1999 = 100):
  kind: index
  name: [Index (1999 = 100), 指數（1999年 = 100）]
index (April 2003 = 100):
  kind: index
  name: [Index (Apr 2003 = 100), 指數（2003年4月 = 100）]
index (April 2021 = 100):
  kind: index
  name: [Index (Apr 2021 = 100), 指數（2021年4月 = 100）]
HK$ million:
  kind: amount
  name: [HK$ million, 百萬港元]
HK$ million (2000 prices):
  kind: amount
  name: [HK$ million (2000 prices), 百萬港元（2000年價格）]
HK$ per day:
  kind: price
  name: [HK$ per day, 港元／日]
HK$ per month:
  kind: price
  name: [HK$ per month, 港元／月]
HK$ per tonne:
  kind: price
  name: [HK$ per tonne, 港元／公噸]
HK$ per square metre:
  kind: price
  name: [HK$ per m², 港元／平方米]
HK$ per cubic metre:
  kind: price
  name: [HK$ per m³, 港元／立方米]
HK$ per litre:
  kind: price
  name: [HK$ per litre, 港元／公升]
HK$ per 100 litres:
  kind: price
  name: [HK$ per 100 litres, 港元／100公升]
HK$ per 200 litres:
  kind: price
  name: [HK$ per 200 litres, 港元／200公升]
HK$ per piece:
  kind: price
  name: [HK$ per piece, 港元／件]
HK$ per 100 pieces:
  kind: price
  name: [HK$ per 100 pieces, 港元／100件]
percent of GDP:
  kind: percent
  name: ['% of GDP', 佔本地生產總值的百分比]
persons:
  kind: amount
  name: [Persons, 人]
number:
  kind: amount
  name: [Cases, 宗]
units:
  kind: amount
  name: [Domestic units, 住宅單位]
blocks:
  kind: amount
  name: [Blocks, 幢]
m²:
  kind: amount
  name: [m², 平方米]
