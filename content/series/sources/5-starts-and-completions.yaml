sources:
  - id: bd-monthly-digest
    name: [Monthly Digest of building statistics, 屋宇署資料月報]
    institution: Buildings Department
    url: https://www.bd.gov.hk/doc/en/whats-new/monthly-digests/Md202605e.pdf
    isRefreshable: true
    groups:
      - name: [Domestic units, 住宅單位]
        category: starts_completions
        unit: units
        fractionDigitCount: 0
        frequency: monthly
        note:
          - Totals from the Monthly Digest. The individual cases are not included.
          - 《資料月報》的總數，不附個別紀錄。
        series:
          - { id: completed-domestic-units, name: [Domestic units completed, 落成的住宅單位] }
          - { id: consent-domestic-units, name: [Domestic units with consent to commence, 獲同意施工的住宅單位] }
          - { id: commenced-domestic-units, name: [Domestic units with notice of commencement, 已呈報動工的住宅單位] }
      - name: [Approvals and permits, 批准及許可證]
        category: starts_completions
        unit: number
        fractionDigitCount: 0
        frequency: monthly
        note:
          - Totals from the Monthly Digest. The individual cases are not included.
          - 《資料月報》的總數，不附個別紀錄。
        series:
          - { id: building-plans-approved, name: [Building plans approved, 獲批准的建築圖則] }
          - { id: demolition-consents, name: [Demolition consents, 拆卸同意書] }
          - { id: consents-to-commence, name: [Consents to commence work, 施工同意書] }
          - { id: occupation-permits, name: [Occupation permits issued, 發出的佔用許可證] }
  - id: bd-building-records
    name: [Building information and age records, 樓宇資料及樓齡紀錄]
    institution: Buildings Department
    url: https://static.csdi.gov.hk/csdi-webpage/download/0e55c533715b5da3ae0ca6e6024e90b4/csv
    isRefreshable: false
    groups:
      - name: [Building records, 樓宇紀錄]
        category: starts_completions
        unit: blocks
        fractionDigitCount: 0
        frequency: monthly
        isCount: true
        note:
          - 'Counts towers and podiums in the building records. One permit can cover many blocks, so this is not the number of permits issued.'
          - 按樓宇紀錄中的大廈及平台計算。一張許可證可涵蓋多幢樓宇，因此並非發出許可證的數目。
        series:
          - { id: building-blocks-completed, name: [Blocks by occupation permit month, 樓宇幢數（按佔用許可證月份）] }
  - id: rvd-completions
    name: [Private domestic completions, 私人住宅落成量]
    institution: Rating and Valuation Department
    url: https://www.rvd.gov.hk/datagovhk/Private_Domestic-Completions.csv
    isRefreshable: true
    groups:
      - name: [Annual completions, 全年落成量]
        category: starts_completions
        unit: units
        fractionDigitCount: 0
        frequency: annual
        note:
          - Village houses are excluded from 2003. An unfinished year is left out.
          - '2003年起不包括村屋。未完結的年份不予列出。'
        series:
          - { id: private-domestic-completions, name: [Private domestic completions, 私人住宅落成量] }
