chapter:
  en: Building (Administration) Regulations; B(A)R; plan submission procedure; BA forms
  zh: 建築物(管理)規例; 入則程序; 屋宇署指明表格
provisions:
  s2:
    en: meaning of bulk excavation; meaning of geotechnical design assumption; meaning of site formation plans
    zh: 大型挖掘工程定義; 岩土設計假定定義; 地盤平整工程圖則定義
  s3:
    en: qualifications to become AP; RSE eligibility; RGE eligibility; RI eligibility; local practical experience; registered architect engineer surveyor; how to qualify as authorized person; years of experience needed
    zh: 認可人士資格; 考AP要咩條件; 註冊結構工程師資格; 岩土工程師資格; 檢驗人員資格; 本地實際經驗; 點先做到認可人士; 要幾多年經驗; 執業資格條件
  s4:
    en: AP professional interview; documents for registration; RSE interview; proof of qualifications
    zh: 認可人士專業面試; 註冊證明文件; 結構工程師面試; 資歷證明
  s4A:
    en: contractor registration interview; evidence of experience; directors and authorized signatory attend
    zh: 承建商註冊面試; 經驗能力證明; 董事及獲授權簽署人出席
  s5:
    en: AP conflict of interest; commission from contractor or supplier; kickback; engineer acting as contractor; written disclosure to client; architect takes rebate; selling materials to own project; declare interest
    zh: 則師利益衝突; 收承建商佣金回佣; 工程師兼做承建商; 書面向客戶申報; 設計師收回扣; 兼賣建材; 供應商利益
  s5A:
    en: registered inspector conflict of interest; commission from repair contractor; disclose to client
    zh: 檢驗人員利益衝突; 驗樓顧問收回佣; 向客戶書面披露
  s6:
    en: how to deliver documents to BD; post or by hand; resubmission fee
    zh: 向屋宇署遞交文件方式; 郵寄或親身; 重新入則費用
  s7:
    en: forms must be complete and signed; filling in BA forms
    zh: 表格須填妥及簽署; 點填屋宇署表格
  s8:
    en: what plans to submit; general building plans GBP contents; foundation plan; site formation plan; structural details and calculations; drainage plan; demolition plan; ELS excavation and lateral support plan; geotechnical report; block plan; drawing list for BD submission; floor plans elevations sections
    zh: 入則要交咩圖; 訂明圖則; 一般建築圖則; 地基圖則; 地盤平整圖則; 結構詳圖及計算; 渠務圖則; 拆卸圖則; 挖掘及側向承托; 岩土報告; 報建圖紙清單; 平面立面圖
  s9:
    en: plans for private street works; access road drawings; layout and cross sections
    zh: 街道工程圖則; 私家路入則; 平面及橫切面圖
  s10:
    en: BD asks for more drawings; additional information; material specifications
    zh: 屋宇署要求補交圖則; 額外資料; 物料規格
  s11:
    en: how many copies of plans; submit in duplicate; extra hard copies; number of sets; two sets of drawings
    zh: 入則要交幾多份; 一式兩份; 額外印本; 圖紙交幾套; 紙本份數
  s11A:
    en: Mid-levels foundation plan; submit together with site formation plan
    zh: 半山區地基圖則; 與地盤平整圖則一併呈交
  s12:
    en: who signs plans; RSE signs structural calculations; RGE signs geotechnical report; AP may sign small structures; responsibility of signer; can architect sign structural drawings; up to 10 m high and 6 m span
    zh: 邊個簽則; 圖則簽署責任; 結構計算由結構工程師簽; 岩土報告簽署; 小型結構可由認可人士簽; 圖紙簽字蓋章; 則師可否簽結構圖; 高10米跨度6米以內
  s13:
    en: drawing scale; 1 to 100; block plan scale; minimum scale for submission; what scale for GBP; 1 to 200 for large works; 1 to 500
    zh: 圖則比例; 比例尺; 1比100; 樓宇位置圖比例; 入則用咩比例; 大型工程1比200; 圖紙比例要求
  s14:
    en: colouring of plans; legible drawings; distinguish new and existing work
    zh: 圖則上色; 圖則須清晰; 區分新舊工程
  s15:
    en: two APs for same premises; BD may refuse duplicate submissions
    zh: 同一處所兩位則師入則; 拒收圖則
  s18:
    en: stability certificate; Form BA6; existing building can take A&A load; RSE certifies adequacy; structural check before alteration; extra weight on old building
    zh: 穩定性證明書; BA6表格; 改建加建承重證明; 現有樓宇承受荷載; 加建前驗算結構; 舊樓頂唔頂得住; 入則時一併交
  s18A:
    en: certificate of preparation of plans; AP certifies compliance on submission
    zh: 擬備圖則證明書; 入則時證明符合條例
  s19:
    en: plan author no longer engaged; notify BD within 7 days; AP dismissed after submission; architect stops acting; written notice
    zh: 擬備圖則者不再受聘; 七日內通知; 入則後則師被炒; 設計師解約; 書面通知屋宇署
  s20:
    en: notice of commencement; Form BA10; 7 days before starting work; contractor undertaking; notify TCP appointment; how early to tell BD we are starting; contractor appointment notice; start date
    zh: 開工通知; BA10表格; 開工前七日通知屋宇署; 承建商承諾書; 申報適任技術人員; 幾時報開工; 開工備案; 委任承建商通知
  s22:
    en: change AP or contractor mid-project; notify within 7 days; works must stop until replaced; change of TCP; swap main contractor; new engineer takes over; architect quits halfway
    zh: 中途換則師或承建商; 七日內通知; 未有人接手須停工; 更換適任技術人員; 轉大判要通知; 變更施工單位; 工程師唔做
  s23:
    en: notice of appointment of AP RSE RGE; Form BA4; temporary nomination Form BA21; ceasing appointment; tell BD who the architect is; resignation within 7 days
    zh: 委任認可人士通知; BA4表格; 提名暫代通知; 終止委任; 辭任七日內通知; 業主申報聘用工程師; 搵人頂替
  s24:
    en: contractor terminated or quits; Form BA11; certify work done so far; 7 days; builder leaves before finishing; contract ended early
    zh: 承建商停止受委任; BA11表格; 大判退場; 證明已做工程; 施工單位中途撤場; 七日內交通知予認可人士
  s25:
    en: certificate of completion; Form BA13; Form BA14; BA12; contractor 7 days and AP 14 days; report completion to BD; demolition completion; paperwork when works finish; deadline to sign off; built to approved plans
    zh: 完工證明書; 報完工; BA13表格; BA14表格; 承建商七日則師十四日; 竣工證明; 完工紙; 做完幾多日內要報; 竣工報告期限; 證明按圖施工
  s25A:
    en: water supply certificate for OP; WSD permanent connection; flushing water; well supply; Water Authority letter at completion; wells
    zh: 供水證明書; 水紙; 水務署永久接駁; 入伙前沖廁水供應; 竣工要交通水證明; 井水供應
  s26:
    en: completion certificate for street works; private road finished; 7 and 14 days
    zh: 街道工程完工證明; 私家路完工; 報完工期限
  s28:
    en: emergency work engagement certificate; 48 hours; AP and contractor confirm; hired for urgent repair; deadline to sign
    zh: 緊急工程受聘證明; 48小時內核證; 搶修工程表格; 應急工程簽表; 則師承建商確認受聘
  s29:
    en: apply for plan approval; Form BA5; submit plans separately; resubmission counts as fresh application; how to submit drawings; application fee
    zh: 申請批准圖則; BA5表格; 入則申請; 分開呈交; 補交資料當新申請; 點樣入則; 報審圖紙; 申請費
  s30:
    en: how long BD takes to approve plans; 60 days first submission; 30 days resubmission; major revision; stamped approved plans; vetting period; waiting time for approval; statutory processing days
    zh: 批則要幾耐; 首次入則60日; 再入則30日; 重大修訂; 審圖時限; 圖則蓋印; 屋宇署幾時覆; 審批圖紙需要多少天; 過期當作批准
  s31:
    en: apply for consent to start; Form BA8; demolition plant operator particulars; next step after plan approval; permission to begin works
    zh: 申請施工同意書; BA8表格; 申請開工紙; 拆卸機械操作員資料; 批則後點申請動工; 辦施工許可; 拆樓機手履歷
  s32:
    en: how long for consent; 28 days deemed consent; consent for part of works; waiting time to start work; phased consent; BD reply deadline
    zh: 開工紙要等幾耐; 28日當作同意; 部分工程同意書; 施工許可審批多少天; 分階段開工; 書面通知同意
  s33:
    en: amendment plans during construction; design change after consent; 28 days; revise approved drawings; variation on site; re-approval
    zh: 施工期間改則; 修訂圖則; 獲同意後更改設計; 設計變更; 開工後想改圖; 28日當作同意; 變更重新報批
  s34:
    en: renewed consent endorsement; resume suspended works
    zh: 復工同意批註; 同意書續期
  s36:
    en: AP gives approved plans to contractor; stamped copy; supply supervision plan; who provides drawings to builder; structural details copy
    zh: 則師向承建商提供批准圖則; 蓋印副本; 交監工計劃書副本; 邊個俾圖大判; 向施工單位交圖; 結構詳圖副本
  s37:
    en: periodic supervision by AP RSE RGE; site inspections; appoint TCP; BD rejects TCP; how often must architect visit; consultant site duty; ensure works follow plans
    zh: 認可人士定期監督; 則師工程師巡地盤; 委任適任技術人員; 監理職責; 則師使唔使落地盤; 幾耐巡一次; 確保按圖施工
  s38:
    en: AP forwards contractor cessation notice; 7 days
    zh: 則師轉交承建商離任通知; 七日內呈交
  s39:
    en: re-inspection fee; failed OP inspection; additional visit; second completion visit; AP pays
    zh: 覆驗費用; 驗收唔合格再驗; 額外視察; 竣工複查收費; 違例或資料錯誤
  s40:
    en: keep approved plans on site; produce drawings to BD; supervision plan at site office; must drawings be at the works; inspector asks for stamped plans
    zh: 地盤存放批准圖則; 出示圖則; 監工計劃書放地盤; 現場要唔要擺圖; 屋宇署巡查要睇則; 工地備存圖紙
  s41:
    en: contractor continuous supervision; contractor TCP; site supervision records; how long to keep records; builder full-time oversight; site diary retention; BD rejects supervisor
    zh: 承建商持續監督; 承建商適任技術人員; 地盤監督記錄; 記錄保存幾耐; 大判要長駐監工; 施工日誌保存; 屋宇署可拒絕監督人員
  s42:
    en: BD fees; plan submission fee; AP registration fee; contractor registration fee; modification fee; plan copy fee; how much does it cost to submit; renewal charge; scale of charges
    zh: 屋宇署收費; 入則費幾錢; 認可人士註冊費; 承建商註冊費; 申請豁免費; 圖則副本費; 審圖收費標準; 續牌幾錢; 收費表
  s44:
    en: designer must answer BD queries; supply information on plans
    zh: 則師須向屋宇署提供資料; 解答圖則查詢
  s45:
    en: change of business address; notify BD within 14 days; office moved; company relocation; new office address deadline
    zh: 更改營業地址; 搬寫字樓; 14日內通知屋宇署; 公司搬遷要報; 地址變更備案
  s46:
    en: as-built plans; record plans after many amendments
    zh: 竣工圖則; 多次改則後交新圖; 完工記錄圖
  s47:
    en: plan for change of use notice; block plan
    zh: 更改用途通知附圖; 樓宇位置圖
  s48:
    en: administration rules do not apply to minor works; simplified requirements excluded
    zh: 管理規例不適用於小型工程; 簡化規定除外
