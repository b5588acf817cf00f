sources:
  - id: landsd-transactions
    name: ['Land sales, exchanges, modifications and grants', 賣地、換地、契約修訂及批地]
    institution: Lands Department
    url: https://www.landsd.gov.hk/en/resources/land-info-stat/land-sale/land-sale-records.html
    isRefreshable: true
    groups:
      - name: [Land transactions, 土地交易]
        category: land
        unit: number
        fractionDigitCount: 0
        frequency: monthly
        isCount: true
        note:
          - 'Counted from the department''s records, by month of sale or execution.'
          - 根據署方紀錄，按出售或簽立月份計算。
        series:
          - { id: land-sales, name: [Land sales, 賣地] }
          - { id: land-exchanges, name: [Land exchanges, 換地] }
          - { id: lease-modifications, name: [Lease modifications, 契約修訂] }
          - { id: private-treaty-grants, name: [Private treaty grants, 私人協約方式批地] }
  - id: censtatd-land-area
    name: [Disposals of government land, 政府土地的批租]
    institution: Census and Statistics Department
    url: https://www.censtatd.gov.hk/en/data/stat_report/product/D7000004/att/D7000004.xlsx
    isRefreshable: false
    groups:
      - name: [Area of land disposed of, 批出土地面積]
        category: land
        unit: m²
        fractionDigitCount: 0
        frequency: quarterly
        note:
          - Urban area and New Territories together.
          - 市區及新界合計。
        series:
          - { id: land-area-sold, name: [Land sold by auction or tender, 以拍賣或招標出售的土地] }
          - { id: land-area-granted, name: [Land granted by private treaty, 以私人協約方式批出的土地] }
