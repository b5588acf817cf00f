sources:
  - id: censtatd-output
    name: [Gross value of construction works, 建造工程總值]
    institution: Census and Statistics Department
    url: https://www.censtatd.gov.hk/en/web_table.html?id=615-66001
    isRefreshable: true
    groups:
      - name: [Gross value of construction works, 建造工程總值]
        namePrefix: [Gross value of construction works, 建造工程總值]
        category: output_economy
        fractionDigitCount: 0
        frequency: quarterly
        note:
          - Works performed by main contractors.
          - 主要承建商所完成的工程。
        series:
          - { id: construction-output-nominal, name: [At current prices, 以當時價格計算], unit: HK$ million }
          - { id: construction-output-real, name: [At 2000 prices, 以2000年價格計算], unit: HK$ million (2000 prices) }
      - name: [Works by sector, 按界別劃分的工程總值]
        namePrefix: [Gross value of construction works, 建造工程總值]
        category: output_economy
        unit: HK$ million
        fractionDigitCount: 0
        frequency: quarterly
        url: https://www.censtatd.gov.hk/en/web_table.html?id=615-66011
        note:
          - 'Works performed by main contractors, at current prices.'
          - 主要承建商所完成的工程，以當時價格計算。
        series:
          - { id: construction-output-private-sites, name: [Private sector sites, 私人建築地盤] }
          - { id: construction-output-public-sites, name: [Public sector sites, 公營建築地盤] }
          - { id: construction-output-other-locations, name: [Locations other than sites, 非地盤建造工程] }
      - name: [Site works by end use, 按用途劃分的地盤工程總值]
        namePrefix: [Gross value of construction works, 建造工程總值]
        category: output_economy
        unit: HK$ million
        fractionDigitCount: 0
        frequency: quarterly
        url: https://www.censtatd.gov.hk/en/web_table.html?id=615-66021
        note:
          - 'Works performed by main contractors, at current prices.'
          - 主要承建商所完成的工程，以當時價格計算。
        series:
          - { id: construction-output-buildings, name: [Buildings, 樓宇] }
          - { id: construction-output-structures, name: [Structures and facilities, 其他建築物及設施] }
  - id: censtatd-gdp
    name: [Construction in the national accounts, 本地生產總值中的建造業]
    institution: Census and Statistics Department
    url: https://www.censtatd.gov.hk/en/web_table.html?id=310-34101
    isRefreshable: true
    groups:
      - name: [Construction in GDP, 本地生產總值中的建造業]
        category: output_economy
        unit: HK$ million
        fractionDigitCount: 0
        frequency: annual
        note:
          - At current prices.
          - 以當時價格計算。
        series:
          - { id: construction-value-added, name: [Value added by construction, 建造業增加價值] }
      - name: [Construction in GDP, 本地生產總值中的建造業]
        category: output_economy
        unit: percent of GDP
        fractionDigitCount: 1
        frequency: annual
        series:
          - { id: construction-gdp-share, name: [Construction as a share of GDP, 建造業佔本地生產總值的百分比] }
      - name: [Investment in building and construction, 樓宇及建造投資]
        namePrefix: [Investment in building and construction, 樓宇及建造投資]
        category: output_economy
        unit: HK$ million
        fractionDigitCount: 0
        frequency: quarterly
        url: https://www.censtatd.gov.hk/en/web_table.html?id=310-32031
        note:
          - 'Gross domestic fixed capital formation, at current market prices.'
          - 本地固定資本形成總額，以當時市價計算。
        series:
          - { id: construction-investment-total, name: [Total, 總計] }
          - { id: construction-investment-private, name: [Private sector, 私營部門] }
          - { id: construction-investment-public, name: [Public sector, 公營部門] }
