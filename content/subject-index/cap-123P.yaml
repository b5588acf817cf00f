chapter:
  en: Building (Inspection and Repair) Regulation; MBIS; MWIS; mandatory building and window inspection procedure
  zh: 建築物(檢驗及修葺)規例; 強制驗樓; 強制驗窗
provisions:
  s2:
    en: meaning of authorized signatory for inspection
    zh: 驗樓驗窗獲授權簽署人定義
  s3:
    en: what is a prescribed inspection
    zh: 訂明檢驗是甚麼
  s4:
    en: what MBIS inspection covers; scope of window inspection; tiles cladding false ceiling; signboard fixings; items checked in building survey; common parts external wall projections
    zh: 驗樓範圍; 驗樓要驗啲乜; 驗窗範圍; 外牆飾面假天花; 招牌支架; 檢查項目; 公用部分及伸出物; 窗戶組件
  s5:
    en: inspection standard; old or current code; original approved plans; must old block meet today's rules; benchmark for defects
    zh: 驗樓標準; 跟舊標準定新標準; 按原批准圖則; 舊樓要唔要符合現行規範; 建造時標準; 找出欠妥及建議修葺
  s6:
    en: what is a prescribed repair
    zh: 訂明修葺是甚麼
  s7:
    en: what must be repaired after inspection; all defects found
    zh: 修葺範圍; 驗出欠妥項目全部要修
  s8:
    en: repair standard; render safe; testing after repair; how good must the fix be; latest applicable standard
    zh: 修葺標準; 修至安全; 修後測試; 維修要做到咩程度; 按最新適用標準
  s9:
    en: which projections are inspected; balcony planter box drying rack; window canopy; air-con support; do private balconies need checking; external pipes and ducts
    zh: 須檢驗的伸出物; 露台花槽晾衫架; 窗簷; 冷氣機架; 私人露台使唔使驗; 外牆喉管; 空調支架
  s10:
    en: who inspects windows for a contractor company; QP representative; authorized signatory
    zh: 公司由邊個驗窗; 合資格人士代表; 獲授權簽署人
  s11:
    en: notify appointment of RI or QP; Form MBI1; Form WI1; 7 days; tell BD who was hired; owner signs form
    zh: 委任檢驗人員通知; 委任合資格人士通知; 七日內通知屋宇署; 請咗驗樓驗窗公司要報; 業主聯署
  s12:
    en: MBIS inspection report; submit within 7 days; inspection certificate; repair proposal; what goes in survey report; deadline after inspection; list illegal structures
    zh: 驗樓報告; 檢驗後七日內呈交; 樓宇檢驗證明書; 修葺建議; 驗完樓幾時交; 報告內容; 檢測結果及僭建紀錄
  s13:
    en: MBIS completion report; 14 days after repair; RI independent of contractor; documents after major repair; material and test records
    zh: 修葺完工報告; 完工後14日; 檢驗人員與承建商無關連證明; 大維修做完交乜; 物料證書及測試紀錄
  s14:
    en: window inspection certificate; 14 days; window repair certificate; paperwork after window check; no repair needed; who sends form to BD
    zh: 驗窗證明書; 驗窗紙; 14日內呈交; 窗戶修葺證明; 驗完窗幾時交表; 毋須維修; 邊個交屋宇署
  s16:
    en: meaning of detailed investigation
    zh: 詳細調查定義
  s17:
    en: when detailed investigation is needed; serious structural defect; cause unknown; further testing; extent of damage unclear
    zh: 幾時要詳細調查; 嚴重結構欠妥; 成因不明; 深入檢測; 損壞範圍不明; 嚴重危害健康
  s18:
    en: detailed investigation proposal; BD endorsement; approval before further testing; photos and marked plans
    zh: 詳細調查建議書; 呈交屋宇署認可; 深入檢測方案報批; 附相片及標註圖
  s19:
    en: BD reply on investigation proposal; 28 days
    zh: 屋宇署回覆調查建議; 28日
  s20:
    en: start investigation only after endorsement; owner proceeds despite refusal
    zh: 獲認可先可開始調查; 被拒後業主仍要進行
  s21:
    en: RI engages specialist; testing firm
    zh: 檢驗人員聘請專家; 詳細調查外判
  s22:
    en: revise building repair proposal; new defects found; 7 days; scope change during repair; extra defects
    zh: 修訂樓宇修葺建議; 維修中發現新問題; 七日內呈交; 維修方案變更; 鑿開先發現
  s23:
    en: revise window repair proposal; 7 days
    zh: 修訂窗戶修葺建議; 七日內呈交
  s24:
    en: RI representative supervises repair; delegate site supervision; RI remains responsible; can assistant watch the works; 7 days prior notice
    zh: 檢驗人員代表; 派人代監督修葺; 仍須親自負責; 可否搵人代睇工程; 委任前七日通知
  s25:
    en: BD rejects RI representative
    zh: 屋宇署拒絕檢驗人員代表; 資歷不足
  s27:
    en: RI or QP resigns; notify in 7 days; inspector quits midway; written notice
    zh: 檢驗人員或合資格人士辭任; 七日內通知; 驗樓顧問中途唔做; 書面通知屋宇署
  s28:
    en: temporary stand-in RI; nomination notice
    zh: 提名暫代檢驗人員; 通知
  s29:
    en: stop repair without RI or QP; resume after replacement; can repairs continue with no supervisor; notify new appointment
    zh: 冇檢驗人員監督須停工; 重新委任後復工; 顧問走咗可否繼續維修; 先通知新委任
  s30:
    en: owner's copy of inspection report; give report to contractor; deadline for copies; am I entitled to the report; within 7 days
    zh: 業主取得驗樓報告副本; 交報告予承建商; 驗窗證明副本; 法團有冇權攞報告; 七日內交業主
  s31:
    en: BD asks RI or QP for more information
    zh: 屋宇署要求補充驗樓驗窗資料
  s32:
    en: keep inspection report on site; repair contractor
    zh: 維修現場存放檢驗報告; 承建商出示
  s33:
    en: inspection forms complete and signed
    zh: 驗樓文件須填妥簽署
  s34:
    en: format of inspection report
    zh: 檢驗報告格式; 清晰耐用
  s35:
    en: who signs inspection report; responsibility of signer
    zh: 檢驗報告由誰簽署; 簽署責任
  sch1:
    en: MBIS checklist for common parts
    zh: 驗樓公用部分項目清單
  sch1_s1:
    en: inspect structure in common parts; transfer plate; cantilever; pile cap
    zh: 檢驗公用部分結構; 轉移層; 懸臂; 樁帽
  sch1_s2:
    en: MBIS fire safety items; escape routes; fire resisting construction
    zh: 驗樓消防安全項目; 走火通道; 耐火結構
  sch1_s3:
    en: MBIS drainage inspection; common drain pipes
    zh: 驗樓渠管; 公用排水管
  sch1_s4:
    en: inspect gates fence walls railings skylights
    zh: 檢驗鐵閘圍牆欄杆天窗
  sch2:
    en: MBIS checklist for external walls; facade inspection
    zh: 外牆檢驗項目清單; 驗外牆
  sch2_s1:
    en: inspect facade structure; cantilevered slab
    zh: 檢驗外牆結構; 懸臂構築物
  sch2_s2:
    en: inspect fins grilles louvres
    zh: 檢驗外牆鰭片格柵百葉
  sch2_s4:
    en: inspect facade appendages; architectural projections; parapets
    zh: 檢驗外牆附屬物; 建築伸出物; 護牆
