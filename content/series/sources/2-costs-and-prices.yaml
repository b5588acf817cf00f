sources:
  - id: censtatd-cost-indices
    name: [Labour and material cost indices, 工資及材料成本指數]
    institution: Census and Statistics Department
    url: https://www.censtatd.gov.hk/en/web_table.html?id=615-21002A
    isRefreshable: true
    groups:
      - name: [Material cost indices, 材料成本指數]
        namePrefix: [Material cost index, 材料成本指數]
        category: costs_prices
        unit: index (April 2003 = 100)
        fractionDigitCount: 1
        frequency: monthly
        note:
          - Covers public sector construction projects.
          - 涵蓋公營建築工程。
        series:
          - { id: material-cost-index-aggregates, name: [Aggregates, 碎石] }
          - { id: material-cost-index-bitumen, name: [Bitumen, 瀝青] }
          - { id: material-cost-index-cement, name: [Portland cement, 波特蘭水泥] }
          - { id: material-cost-index-concrete-blocks, name: [Concrete blocks, 混凝土磚] }
          - { id: material-cost-index-diesel, name: [Diesel fuel, 柴油] }
          - { id: material-cost-index-galvanised-mild-steel, name: [Galvanised mild steel, 鍍鋅軟鋼] }
          - { id: material-cost-index-glass, name: [Glass, 玻璃] }
          - { id: material-cost-index-metal-formwork, name: [Metal formwork, 金屬模板] }
          - { id: material-cost-index-paint, name: [Paint, 油漆] }
          - { id: material-cost-index-sand, name: [Sand, 砂] }
          - { id: material-cost-index-steel-reinforcement, name: [Steel reinforcement, 鋼筋] }
          - { id: material-cost-index-timber-formwork, name: [Timber formwork, 木模板] }
      - name: [Labour cost indices, 工資指數]
        namePrefix: [Labour cost index, 工資指數]
        category: costs_prices
        unit: index (April 2003 = 100)
        fractionDigitCount: 1
        frequency: monthly
        url: https://www.censtatd.gov.hk/en/web_table.html?id=615-21001A
        note:
          - Composite wages on public sector construction projects.
          - 公營建築工程的綜合工資。
        series:
          - { id: labour-cost-index-building-2003, name: [Building contracts, 建築合約] }
          - { id: labour-cost-index-civil-engineering-2003, name: [Civil engineering contracts, 土木工程合約] }
      - name: ['Material cost indices, 2021 series', 材料成本指數（2021年數列）]
        namePrefix: [Material cost index (2021 series), 材料成本指數（2021年數列）]
        category: costs_prices
        unit: index (April 2021 = 100)
        fractionDigitCount: 1
        frequency: monthly
        url: https://www.censtatd.gov.hk/en/web_table.html?id=615-21002
        note:
          - Covers public sector construction projects.
          - 涵蓋公營建築工程。
        series:
          - { id: material-cost-index-aggregates-2021, name: [Aggregates, 碎石] }
          - { id: material-cost-index-bitumen-2021, name: [Bitumen, 瀝青] }
          - { id: material-cost-index-cement-2021, name: [Portland cement, 波特蘭水泥] }
          - { id: material-cost-index-concrete-blocks-2021, name: [Concrete blocks, 混凝土磚] }
          - { id: material-cost-index-diesel-2021, name: [Diesel fuel, 柴油] }
          - { id: material-cost-index-galvanised-mild-steel-2021, name: [Galvanised mild steel, 鍍鋅軟鋼] }
          - { id: material-cost-index-glass-2021, name: [Glass, 玻璃] }
          - { id: material-cost-index-metal-formwork-2021, name: [Metal formwork, 金屬模板] }
          - { id: material-cost-index-paint-2021, name: [Paint, 油漆] }
          - { id: material-cost-index-sand-2021, name: [Sand, 砂] }
          - { id: material-cost-index-steel-reinforcement-2021, name: [Steel reinforcement, 鋼筋] }
          - { id: material-cost-index-timber-formwork-2021, name: [Timber formwork, 木模板] }
      - name: ['Labour cost indices, 2021 series', 工資指數（2021年數列）]
        namePrefix: [Labour cost index (2021 series), 工資指數（2021年數列）]
        category: costs_prices
        unit: index (April 2021 = 100)
        fractionDigitCount: 1
        frequency: monthly
        url: https://www.censtatd.gov.hk/en/web_table.html?id=615-21001
        note:
          - Composite wages on public sector construction projects.
          - 公營建築工程的綜合工資。
        series:
          - { id: labour-cost-index-building-2021, name: [Building contracts, 建築合約] }
          - { id: labour-cost-index-civil-engineering-2021, name: [Civil engineering contracts, 土木工程合約] }
  - id: censtatd-material-prices
    name: [Wholesale prices of building materials, 建築材料平均批發價格]
    institution: Census and Statistics Department
    url: https://www.censtatd.gov.hk/en/scode330.html
    isRefreshable: true
    groups:
      - name: [Wholesale material prices, 材料批發價格]
        namePrefix: [Wholesale price, 批發價格]
        category: costs_prices
        fractionDigitCount: 0
        frequency: monthly
        note:
          - 'Indicative averages, without delivery to site. They also move with product mix and discounts, so use the cost indices for pure price change.'
          - 平均價格只供參考，不包括運往地盤的費用。價格亦受材料組合及折扣影響；純價格變動請參閱成本指數。
        series:
          - { id: material-price-aggregates, name: [Aggregates, 碎石], unit: HK$ per tonne }
          - { id: material-price-bitumen, name: [Bitumen, 瀝青], unit: HK$ per tonne }
          - { id: material-price-cement, name: [Portland cement (ordinary), 波特蘭水泥（普通）], unit: HK$ per tonne }
          - { id: material-price-sand, name: [Sand, 砂], unit: HK$ per tonne }
          - { id: material-price-steel-reinforcement, name: ['High tensile steel bars, 10 to 40 mm', 高拉力鋼筋，10至40毫米], unit: HK$ per tonne }
          - { id: material-price-concrete-blocks, name: ['Concrete blocks, 100 mm', 混凝土磚，100毫米厚], unit: HK$ per square metre }
          - { id: material-price-diesel-industrial, name: ['Diesel, industrial (light)', 工業用柴油（輕質）], unit: HK$ per 200 litres }
          - { id: material-price-diesel-road, name: ['Diesel, road use', 汽車用柴油], unit: HK$ per 100 litres }
          - { id: material-price-steel-plates, name: [Galvanised mild steel plates, 鍍鋅軟鋼鋼板], unit: HK$ per tonne }
          - { id: material-price-steel-flats, name: [Galvanised mild steel flats, 鍍鋅軟鋼扁鐵], unit: HK$ per tonne }
          - { id: material-price-steel-hollow-sections, name: [Galvanised mild steel hollow sections, 鍍鋅軟鋼鋼管], unit: HK$ per tonne }
          - { id: material-price-metal-formwork, name: ['Metal formwork, 4 mm steel plate', 金屬模板，4毫米厚鋼板], unit: HK$ per tonne }
          - { id: material-price-timber-formwork, name: ['Plywood formwork, 19 mm', 夾板模板，19毫米厚], unit: HK$ per square metre }
          - { id: material-price-hardwood, name: ['Sawn hardwood, 50 × 75 mm', 雜木木條，50 × 75毫米], unit: HK$ per cubic metre }
          - { id: material-price-clear-glass, name: ['Clear float glass, 6 mm', 浮法玻璃，6毫米厚], unit: HK$ per square metre }
          - { id: material-price-tinted-glass, name: ['Tinted glass, 6 mm', 顏色玻璃，6毫米厚], unit: HK$ per square metre }
          - { id: material-price-wall-tiles, name: ['Glazed ceramic wall tiles, 200 × 200 mm', 釉面牆壁瓷磚，200 × 200毫米], unit: HK$ per 100 pieces }
          - { id: material-price-floor-tiles, name: ['Non-slip floor tiles, 200 × 200 mm', 均質防滑地磚，200 × 200毫米], unit: HK$ per square metre }
          - { id: material-price-unglazed-mosaic, name: ['Unglazed mosaic tiles, 25 × 25 mm', 非瓷面紙皮石，25 × 25毫米], unit: HK$ per square metre }
          - { id: material-price-glazed-mosaic, name: ['Glazed mosaic tiles, 45 × 45 mm', 釉面紙皮石，45 × 45毫米], unit: HK$ per square metre }
          - { id: material-price-emulsion-paint, name: [Emulsion paint, 乳膠漆], unit: HK$ per litre }
          - { id: material-price-acrylic-paint, name: [Acrylic paint, 亞加力漆], unit: HK$ per litre }
          - { id: material-price-upvc-pipes, name: ['uPVC pipes, 32 mm × 4 m', 硬膠喉管，32毫米 × 4米], unit: HK$ per piece }
          - { id: material-price-gms-pipes, name: ['GMS pipes, 100 mm × 6 m', 鉛水喉管，100毫米 × 6米], unit: HK$ per piece }
          - { id: material-price-copper-pipes, name: ['Copper pipes, 22 mm × 5.8 m', 銅喉，22毫米 × 5.8米], unit: HK$ per piece }
          - { id: material-price-cast-iron-pipes, name: ['Epoxy coated cast iron pipes, 100 mm × 3 m', 紅筒，100毫米 × 3米], unit: HK$ per piece }
  - id: rvd-property-indices
    name: [Private domestic price and rental indices, 私人住宅售價及租金指數]
    institution: Rating and Valuation Department
    url: https://www.rvd.gov.hk/datagovhk/1.4M.csv
    isRefreshable: true
    groups:
      - name: [Private domestic prices, 私人住宅售價]
        namePrefix: [Private domestic price index, 私人住宅售價指數]
        category: costs_prices
        unit: index (1999 = 100)
        fractionDigitCount: 1
        frequency: monthly
        note:
          - 'Classes are by saleable area. The latest months are provisional, and some values rest on fewer than 20 cases.'
          - 類別按實用面積劃分。最近數月為臨時數字，部分數值的個案少於20宗。
        series:
          - { id: domestic-price-index-all, name: [All classes, 所有類別] }
          - { id: domestic-price-index-a, name: [Class A (under 40 m²), A類（40平方米以下）] }
          - { id: domestic-price-index-b, name: [Class B (40 to 69.9 m²), B類（40至69.9平方米）] }
          - { id: domestic-price-index-c, name: [Class C (70 to 99.9 m²), C類（70至99.9平方米）] }
          - { id: domestic-price-index-d, name: [Class D (100 to 159.9 m²), D類（100至159.9平方米）] }
          - { id: domestic-price-index-e, name: [Class E (160 m² or more), E類（160平方米或以上）] }
          - { id: domestic-price-index-abc, name: ['Classes A, B and C', A、B及C類] }
          - { id: domestic-price-index-de, name: [Classes D and E, D及E類] }
      - name: [Private domestic rents, 私人住宅租金]
        namePrefix: [Private domestic rental index, 私人住宅租金指數]
        category: costs_prices
        unit: index (1999 = 100)
        fractionDigitCount: 1
        frequency: monthly
        url: https://www.rvd.gov.hk/datagovhk/1.3M.csv
        note:
          - 'Classes are by saleable area. The latest months are provisional, and some values rest on fewer than 20 cases.'
          - 類別按實用面積劃分。最近數月為臨時數字，部分數值的個案少於20宗。
        series:
          - { id: domestic-rental-index-all, name: [All classes, 所有類別] }
          - { id: domestic-rental-index-a, name: [Class A (under 40 m²), A類（40平方米以下）] }
          - { id: domestic-rental-index-b, name: [Class B (40 to 69.9 m²), B類（40至69.9平方米）] }
          - { id: domestic-rental-index-c, name: [Class C (70 to 99.9 m²), C類（70至99.9平方米）] }
          - { id: domestic-rental-index-d, name: [Class D (100 to 159.9 m²), D類（100至159.9平方米）] }
          - { id: domestic-rental-index-e, name: [Class E (160 m² or more), E類（160平方米或以上）] }
          - { id: domestic-rental-index-abc, name: ['Classes A, B and C', A、B及C類] }
          - { id: domestic-rental-index-de, name: [Classes D and E, D及E類] }
