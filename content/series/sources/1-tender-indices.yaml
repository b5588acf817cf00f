sources:
  - id: archsd-building-works
    name: [Building Works Tender Price Index, 建築工程投標價格指數]
    institution: Architectural Services Department
    url: https://www.archsd.gov.hk/en/reports/building-works-tender-price-index.html
    isRefreshable: true
    groups:
      - name: [Tender price indices, 投標價格指數]
        category: tender_index
        unit: index (1970 Q1 = 100)
        fractionDigitCount: 0
        frequency: quarterly
        note:
          - Follows tender prices for new building works of the Architectural Services Department.
          - 反映建築署新建築工程的投標價格水平。
        series:
          - { id: building-works-tender-price-index, name: [Building Works Tender Price Index, 建築工程投標價格指數] }
  - id: archsd-building-services
    name: [Building Services Tender Price Index, 屋宇設備投標價格指數]
    institution: Architectural Services Department
    url: https://www.archsd.gov.hk/tc/reports/the-building-services-tender-price-index.html
    isRefreshable: true
    groups:
      - name: [Tender price indices, 投標價格指數]
        category: tender_index
        unit: index (1989 Q4 = 100)
        fractionDigitCount: 0
        frequency: quarterly
        note:
          - Quarters that the department did not publish are gaps. The basket of components changed in 2022 Q1. Values may be revised.
          - 署方沒有公布的季度以空缺顯示。指數的組成項目於2022年第1季更改。數值或會修訂。
        series:
          - { id: building-services-tender-price-index, name: [Building Services Tender Price Index, 屋宇設備投標價格指數] }
