chapter:
  en: Construction Industry Security of Payment Ordinance; SOPO; SOPL; CISOP; adjudication; getting paid
  zh: 建造業付款保障條例; 付款保障; 審裁; 追糧; 拖欠工程款; 追數
provisions:
  s1:
    en: when security of payment law starts; commencement date; 28 August 2025
    zh: 付款保障條例生效日期; 幾時實施; 2025年8月28日
  s2:
    en: meaning of construction contract; meaning of progress payment; meaning of owner; meaning of contract value; meaning of residential unit; meaning of nominating body
    zh: 建造合約定義; 進度款定義; 擁有人定義; 合約價值定義; 住宅單位定義; 提名團體定義
  s3:
    en: what work security of payment covers; meaning of construction work; maintenance and demolition; E&M; landscaping and painting
    zh: 建造工作定義; 付款保障涵蓋工程; 維修拆卸; 機電; 園境油漆
  s4:
    en: meaning of public contract; meaning of main private contract; government or private job; specified entity
    zh: 公營合約定義; 私營主合約定義; 政府工定私人工; 指明實體
  s5:
    en: meaning of subcontract; lower tiers; sub-subcontractor; supply chain
    zh: 分包合約定義; 多層分判; 二判三判; 供應鏈
  s6:
    en: suppliers and consultants covered; related goods and services; plant hire; labour supply; QS and design fees; testing
    zh: 相關貨品及服務定義; 供應商顧問; 租機; 勞務供應; 設計測量費; 材料
  s7:
    en: application to government contracts; public works subcontracts; oral contract; contract date and value
    zh: 適用於公營合約; 政府工程分判; 口頭合約; 簽約日期及金額
  s8:
    en: application to private projects; new buildings; A&A works needing BD consent; private subcontracts; oral contract
    zh: 適用於私營合約; 新建工程; 須屋宇署批准的改建; 私人工程分判; 口頭協議
  s9:
    en: excluded contracts; home renovation; residential common parts repair; work outside Hong Kong; employment contract
    zh: 不適用合約; 家居裝修; 住宅大廈大維修; 香港以外工程; 僱傭合約
  s10:
    en: Government bound by security of payment; claim against department
    zh: 付款保障適用於政府; 向政府部門追款
  s11:
    en: contracting out; waive adjudication rights; void clause; contract overrides statute
    zh: 不得以合約排除條例; 放棄審裁權; 條款無效; 合約與條例抵觸
  s12:
    en: meaning of billing date; when to submit claim; month end default
    zh: 發單日定義; 幾時入糧單; 預設月底
  s13:
    en: right to progress payment; interim payment entitlement; supplier right to be paid
    zh: 收取進度款權利; 中期糧款; 有權出糧
  s14:
    en: valuing progress payment; contract rates; variations; deduction for defects; no agreed price
    zh: 進度款金額; 估值計糧; 合約單價; 後加工程; 缺陷扣款
  s15:
    en: payment deadline; 60 days maximum; how long to pay subcontractor; due date; 90 day terms
    zh: 付款限期; 最長60日; 幾耐要出糧; 數期; 找數期限
  s16:
    en: agreeing payment terms; payment intervals; milestone payments; number of payments
    zh: 議定付款條款; 出糧周期; 階段付款; 期數
  s17:
    en: pay when paid; pay if paid; back to back payment; conditional payment unenforceable; main con not yet paid
    zh: 有條件付款條文; 先收款後付款; 背靠背; 大判未收錢唔出糧; 收到先俾; 條款無效
  s18:
    en: payment claim requirements; valid interim application; what to include; one claim per period; early claim
    zh: 付款申索; 糧單內容; 申請出糧; 每期一次; 書面列明金額計算
  s19:
    en: payment response contents; payment certificate; admitted amount; amend response; reply to claim
    zh: 付款回應; 批糧證書; 認付款額; 修訂回應; 回覆糧單
  s20:
    en: payment response deadline; 30 days; time to certify; reply time limit
    zh: 付款回應限期; 30日; 幾耐要批糧; 回覆期限
  s21:
    en: no payment response; ignored claim; lose set-off; contra charges barred; deemed disputed
    zh: 沒有付款回應後果; 唔覆糧單; 不得抵銷; 扣數; 視為爭議
  s22:
    en: meaning of working day in adjudication; Saturday; typhoon or black rain day; meaning of determination
    zh: 審裁工作日定義; 星期六; 打風黑雨日; 裁定定義
  s23:
    en: when payment dispute arises; under-certified; admitted amount unpaid; claim handling procedure; additional payment claims
    zh: 付款爭議何時產生; 批少咗糧; 認付未付; 申索處理程序; 額外付款
  s24:
    en: deadline to start adjudication; 28 days; right to adjudicate; time bar
    zh: 提起審裁期限; 28日; 有權審裁; 過期
  s25:
    en: how to start adjudication; adjudication notice contents; serve nominating body; fresh notice
    zh: 如何提起審裁; 審裁通知內容; 送達提名團體; 重新提出
  s26:
    en: appoint adjudicator; nominating body named in contract; 7 working days; ANB
    zh: 委任審裁員; 合約指明提名團體; 7個工作日
  s27:
    en: no nominating body in contract; claimant names two; respondent picks in 5 working days
    zh: 合約沒有指明提名團體; 申索人提名兩個; 答辯人5個工作日內選擇
  s28:
    en: who can be adjudicator; panel; eligibility; conflict of interest
    zh: 誰可任審裁員; 名單; 資格; 利益衝突
  s29:
    en: adjudicator declaration; disclose interests; independence
    zh: 審裁員申報利益; 披露; 獨立公正
  s30:
    en: adjudication submission; 1 working day; claimant's case; supporting evidence
    zh: 審裁陳詞; 1個工作日; 申索人文件; 證據
  s31:
    en: adjudication response; 20 working days; respondent's defence; extension
    zh: 審裁回應; 20個工作日; 答辯人抗辯; 延期
  s32:
    en: claimant's reply; 2 working days; answer to adjudication response
    zh: 審裁答覆; 2個工作日; 申索人回覆
  s33:
    en: adjudicator jurisdiction; what can be decided; jurisdiction challenge
    zh: 審裁員管轄權; 可裁定事項; 質疑權限
  s34:
    en: conduct of adjudication; rules of evidence do not apply; procedure
    zh: 審裁如何進行; 不受證據規則約束; 程序
  s35:
    en: adjudicator powers and duties; site inspection; appoint expert; conference; opening up; language
    zh: 審裁員權力職責; 實地視察; 委任專家; 會議; 開鑿檢查; 語文
  s36:
    en: respondent ignores adjudication; no response filed; decide on available papers
    zh: 答辯人不理審裁; 沒有回應; 按現有文件裁定
  s37:
    en: late submissions; ambush; new evidence disregarded; unseen documents
    zh: 逾期陳詞; 突襲; 不理會新證據; 未見過的文件
  s38:
    en: lawyer in adjudication; representation; claims consultant; changing representative
    zh: 審裁要唔要律師; 代表; 索償顧問; 更換代表
  s39:
    en: adjudicator resigns; too complex for time limit; conflict
    zh: 審裁員辭任; 未能限期內裁定; 利益衝突
  s40:
    en: withdraw adjudication; drop claim; who pays on withdrawal
    zh: 撤回審裁; 取消申索; 撤回費用
  s41:
    en: adjudication terminated; settlement; paid in full; missed deadline
    zh: 審裁終止; 和解; 全數付款; 錯過限期
  s42:
    en: adjudicator's decision; 55 working days; how long adjudication takes; interest; extension of time; written reasons
    zh: 審裁裁定; 55個工作日; 審裁要幾耐; 利息; 延長工期; 書面理由
  s43:
    en: when to pay adjudicated amount; 30 days; payment after decision
    zh: 經審裁款額付款限期; 30日; 裁定後幾時俾錢
  s44:
    en: is adjudication binding; interim binding; pay now argue later; final or not
    zh: 裁定約束力; 暫時約束; 先付款後爭議; 是否最終
  s45:
    en: slip rule; correct calculation error; typo in determination
    zh: 更正裁定; 計錯數; 文書錯誤
  s46:
    en: second adjudication; earlier valuation binds; value changed
    zh: 其後審裁; 沿用先前估值; 價值改變
  s48:
    en: set aside determination; challenge adjudicator's decision; 14 days; natural justice; pay into court; appeal
    zh: 撤銷裁定; 推翻審裁結果; 14日; 自然公正; 繳存法院; 上訴
  s49:
    en: enforce adjudication decision; loser refuses to pay; leave of court; judgment
    zh: 強制執行裁定; 輸咗唔俾錢; 法院許可; 判決
  s51:
    en: arbitration or litigation alongside adjudication; right to sue; parallel proceedings
    zh: 審裁與仲裁訴訟並行; 仍可打官司; 其他程序
  s52:
    en: adjudication confidentiality; disclose decision; tell bank or insurer
    zh: 審裁保密; 披露裁定; 告知銀行保險公司
  s53:
    en: legal costs in adjudication; each side bears own; recover lawyer fees
    zh: 審裁律師費; 各自承擔; 可否追討訟費
  s54:
    en: who pays adjudicator's fees; adjudication costs; joint and several; expert fees
    zh: 審裁員費用誰付; 審裁程序費用; 共同及各別責任; 專家費
  s55:
    en: splitting adjudication costs; relative success; unreasonable conduct
    zh: 審裁費用分攤; 勝負比例; 不合理行為
  s56:
    en: adjudicator loses fee; resignation or late decision; fees after set aside
    zh: 審裁員不得收費; 辭任或逾期; 撤銷後費用
  s57:
    en: EOT disputes in private contracts; time-related dispute; prolongation cost; liquidated damages; cannot adjudicate
    zh: 私營合約工期爭議; 延長工期; 延誤費用; 誤期賠償; 不得審裁
  s58:
    en: meaning of delay; notice of intention; working day for suspension
    zh: 延遲定義; 意向通知定義; 停工工作日定義
  s59:
    en: suspend work for non-payment; go slow; admitted amount unpaid; 5 working days notice; notify owner; time and cost entitlement; resume work
    zh: 唔出糧可否停工; 減慢進度; 認付款額未付; 5個工作日通知; 通知業主; 延期及損失; 復工
  s60:
    en: suspend work after adjudication; adjudicated amount unpaid; slow down; 5 working days notice
    zh: 裁定後唔俾錢停工; 經審裁款額未付; 減慢工程; 5個工作日通知
  s62:
    en: Secretary for Development role; register nominating bodies; regulate fees; complaints
    zh: 發展局局長職能; 提名團體註冊; 規管收費; 投訴
  s63:
    en: nominating body appeal; registration refused; suspension
    zh: 提名團體上訴; 拒絕註冊; 暫時吊銷
  s64:
    en: nominating body functions; adjudicator panel; adjudication rules; training
    zh: 提名團體職能; 審裁員名單; 審裁規則; 培訓
  s65:
    en: nominating body fees; nomination charge; panel fee
    zh: 提名團體收費; 提名費; 名單費
  s66:
    en: sue adjudicator; immunity; good faith
    zh: 可否告審裁員; 民事責任豁免; 真誠行事
  s67:
    en: adjudicator as witness; not compellable; later arbitration
    zh: 審裁員作證; 不可強迫; 其後仲裁
  s68:
    en: serving adjudication documents; method set by nominating body; submissions
    zh: 送達審裁文件; 提名團體指明方式; 陳詞
  s69:
    en: how to serve payment claim; email or fax; registered post; deemed date of service
    zh: 如何送達付款申索; 電郵傳真; 掛號; 視為送達日期
  sch1:
    en: premises not residential units; hotel and guesthouse; hospital
    zh: 不屬住宅單位處所; 酒店賓館; 醫院
  sch2:
    en: structures covered by security of payment; specified structures; buildings roads slopes; utilities and marine works
    zh: 付款保障指明構築物; 樓宇道路斜坡; 公用設施; 海事工程
  sch3:
    en: public bodies list; MTR; Housing Authority; Airport Authority; universities; utilities; specified entities
    zh: 指明實體名單; 港鐵; 房委會; 機管局; 大學; 公用事業
  sch4:
    en: minimum contract value; security of payment threshold; $5 million works; $500,000 supply
    zh: 最低合約價值; 付款保障門檻; 工程500萬; 供應50萬
  sch4_s1:
    en: works contract threshold; $5 million; main contract sum
    zh: 工程合約門檻; 五百萬; 主合約金額
  sch4_s2:
    en: supply or consultancy threshold; $500,000; goods and services only
    zh: 供應顧問合約門檻; 五十萬; 貨品服務
