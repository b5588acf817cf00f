chapter:
  en: Lifts and Escalators Ordinance; LEO; elevator; EMSD; lift maintenance
  zh: 升降機及自動梯條例; 電梯; 𨋢; 扶手電梯; 機電工程署
provisions:
  s2:
    en: meaning of responsible person; meaning of lift works; meaning of qualified person; meaning of lift; meaning of escalator; meaning of goods lift; meaning of service lift
    zh: 負責人定義; 升降機工程定義; 合資格人士定義; 升降機定義; 自動梯定義; 載貨升降機定義
  s3:
    en: which lifts are covered; builder's lift excluded; travel up to 3.5 m; conveyors and hoists
    zh: 哪些升降機受規管; 地盤工人𨋢除外; 行程不超過3.5米; 輸送帶吊重機
  s4:
    en: government lifts; no prosecution or fees
    zh: 政府升降機; 不被檢控免收費
  s5:
    en: jointly owned lift; several responsible persons; co-owners
    zh: 共同擁有升降機; 多名負責人; 業主共有
  s8:
    en: who may do lift works; unqualified worker; direct supervision; qualified person; elevator repair licence; can own technician fix; apprentice; jail
    zh: 誰可進行升降機工程; 無牌整𨋢; 直接監督; 合資格人士; 電梯; 自己師傅可唔可以整𨋢; 電梯維修資格; 學徒; 罰款監禁
  s9:
    en: using lift without permit; use during works; before resumption permit; run elevator before licence; use new lift for construction; permit expired
    zh: 無准用證使用升降機; 工程期間用𨋢; 未有復用證; 電梯; 未出𨋢紙可唔可以用; 過期照開; 安裝未完成
  s10:
    en: riding goods lift; no passengers; dumbwaiter; car parking system; can people ride in cargo elevator; travel with goods; penalty
    zh: 貨𨋢禁止載人; 搭貨梯; 餐𨋢; 機械泊車系統; 跟貨入𨋢; 貨梯坐人; 罰款監禁
  s11:
    en: overloading goods lift; rated load; service lift; too heavy for cargo elevator; weight limit; penalty
    zh: 貨𨋢超載; 額定負載; 載物升降機; 貨梯超重; 載重上限; 罰款監禁
  s12:
    en: owner's duty to keep lift safe; responsible person; building manager; proper repair; who is responsible for elevator; owners' corporation; broken lift fine
    zh: 升降機負責人責任; 業主法團管理公司; 保持𨋢安全; 妥善維修; 電梯; 壞𨋢邊個負責; 物業管理責任; 失修罰款
  s13:
    en: owner must stop lift use; expired permit; works in progress; responsible person penalty; operating unlicensed elevator; management allows use; after major alteration
    zh: 負責人須停用升降機; 𨋢准用證過期; 工程未完; 業主罰則; 電梯; 冇𨋢紙照開; 物管責任; 主要更改後未有復用證
  s14:
    en: owner's duty for goods lift; prevent passengers and overload; defence
    zh: 貨𨋢負責人責任; 防止載人超載; 免責辯護
  s15:
    en: lift maintenance monthly; must hire registered contractor; how often to service; installation or alteration; elevator service contract; maintenance frequency; who may install or remove
    zh: 升降機每月保養; 須聘註冊承辦商; 𨋢幾耐保養一次; 安裝更改; 電梯; 電梯維保單位; 保養合約; 拆𨋢搵邊個
  s16:
    en: registered lift contractor duties; enough workers and tools; type approval; safe works; lift company obligations; prevent injury; approved model
    zh: 註冊升降機承辦商責任; 𨋢公司; 足夠人手工具; 種類許可; 電梯; 維保公司義務; 防止傷人; 型號須獲批准
  s17:
    en: registered lift engineer duties; safety precautions; approved components
    zh: 註冊升降機工程師責任; 安全預防措施; 認可部件; 電梯
  s18:
    en: registered lift worker duties; mechanic works safely; fine
    zh: 註冊升降機工程人員責任; 𨋢技工; 安全施工; 電梯
  s19:
    en: lift engineer examines in person; on-site supervision
    zh: 升降機工程師親自檢驗; 現場監督; 電梯
  s20:
    en: new lift examination; commissioning test; before first use; handover of new elevator; load test; who examines
    zh: 新升降機檢驗; 投入使用前; 新𨋢驗收; 電梯; 新裝電梯驗收; 負載測試; 註冊工程師
  s21:
    en: lift examination after major alteration; modernisation; before resuming; retest after upgrade; replaced machine; registered engineer
    zh: 升降機主要更改後檢驗; 𨋢翻新; 恢復使用前; 電梯; 電梯改造後檢驗; 換機後再驗; 受影響部分
  s22:
    en: annual lift examination; how often lift is inspected; periodic examination; registered lift engineer; yearly elevator inspection; owner arranges; missed inspection fine
    zh: 升降機定期檢驗; 年檢; 幾耐驗𨋢一次; 電梯年審; 每年驗𨋢; 負責人安排; 冇驗罰款
  s23:
    en: lift load test; every 5 years; examination with load; full load test frequency; five-yearly; test weights
    zh: 升降機負載檢驗; 每五年; 電梯試重; 幾耐做一次載重測試; 載荷試驗; 五年大驗
  s24:
    en: lift safety certificate; engineer signs; unsafe result reported; who signs elevator report; failed inspection; thorough examination
    zh: 升降機安全證書; 工程師簽發; 驗𨋢不合格; 電梯; 邊個簽驗𨋢紙; 電梯檢驗報告; 徹底檢驗
  s25:
    en: safety certificate after lift alteration; affected part
    zh: 升降機更改後安全證書; 受影響部分; 電梯
  s26:
    en: apply for lift use permit; renew licence; EMSD approval; how to get elevator licence; new lift approval; permit refused
    zh: 申請升降機准用證; 𨋢紙續期; 機電署批准; 使用許可; 電梯; 點攞𨋢紙; 電梯使用登記; 拒發
  s27:
    en: lift permit validity; one year; expiry date; how long elevator licence lasts; renew in last 2 months; anniversary
    zh: 升降機准用證有效期; 一年; 𨋢紙到期; 𨋢紙幾耐續一次; 電梯許可證期限; 到期前2個月檢驗
  s28:
    en: lift resumption permit; back in service after major alteration; restart after modernisation; approval to reuse; apply to EMSD
    zh: 升降機復用證; 主要更改後重開𨋢; 電梯; 換完𨋢幾時用得; 改造後恢復使用; 向機電署申請
  s29:
    en: lost lift permit; duplicate; damaged
    zh: 遺失升降機准用證; 補領複本; 損毀; 電梯
  s30:
    en: lift prohibition order; EMSD shuts down; ban on use; elevator sealed off; overdue maintenance; unsafe lift
    zh: 升降機禁止令; 機電署封𨋢; 勒令停用; 電梯; 點解被封𨋢; 查封電梯; 逾期保養; 有危險
  s31:
    en: cut power to lift; disconnect electricity; reconnection
    zh: 截斷升降機電力; 停電; 重新接駁; 電梯
  s32:
    en: stop lift works; cessation order; unsafe working
    zh: 升降機工程停止令; 勒令停工; 不安全施工; 電梯
  s33:
    en: cancel lift prohibition or cessation order; application
    zh: 申請取消升降機禁止令; 撤銷停止令; 解封; 電梯
  s34:
    en: lift examination order; EMSD requires engineer's report
    zh: 升降機檢驗令; 機電署要求報告; 電梯
  s35:
    en: lift removal order; dismantle dangerous equipment
    zh: 升降機拆除令; 拆走危險𨋢; 電梯
  s36:
    en: lift improvement order; rectify defects; EMSD notice; EMSD tells owner to fix; rectification notice; dangerous condition
    zh: 升降機改善令; 糾正欠妥; 機電署命令; 電梯; 收到機電署命令; 電梯整改通知; 有受傷風險
  s37:
    en: EMSD removes lift in default; order ignored; government works
    zh: 機電署代拆升降機; 不遵從命令; 代辦工程; 電梯
  s38:
    en: subcontracting lift works; unregistered subcontractor; written approval; can lift company outsource; sublet maintenance; installation and demolition exempt
    zh: 升降機工程分判限制; 外判非註冊承辦商; 書面批准; 電梯; 𨋢公司可唔可以判出去; 維保轉包; 安裝拆卸除外
  s39:
    en: display lift use permit; where to post certificate; licence inside car; main landing; not displayed fine
    zh: 展示升降機准用證; 𨋢紙貼喺邊; 電梯; 機廂內當眼處; 貨𨋢貼主層站; 冇貼罰款
  s40:
    en: report lift accident; 24 hours; notify EMSD; contractor's investigation report 7 days; passenger injured in elevator; who reports; written notice deadline
    zh: 呈報升降機事故; 𨋢意外; 24小時內通知機電署; 7天內調查報告; 電梯; 𨋢夾傷人; 幾耐內要報; 負責人書面通知承辦商
  s41:
    en: EMSD investigates lift incident; assistance and information
    zh: 機電署調查升降機事故; 提供協助資料; 電梯
  s42:
    en: who may do escalator works; unqualified worker; direct supervision; qualified person; escalator repair licence; own technician; jail
    zh: 誰可進行自動梯工程; 無牌整自動梯; 直接監督; 合資格人士; 扶梯; 扶梯維修資格; 學徒; 罰款監禁
  s43:
    en: using escalator without permit; use during works; before resumption permit; run before licence; permit expired; installation unfinished
    zh: 無准用證使用自動梯; 工程期間用自動梯; 未有復用證; 扶梯; 未出紙可唔可以開; 過期照用; 安裝未完成
  s44:
    en: owner's duty to keep escalator safe; responsible person; building manager; proper repair; mall escalator broken; owners' corporation; disrepair fine
    zh: 自動梯負責人責任; 業主法團管理公司; 保持自動梯安全; 妥善維修; 扶梯; 商場自動梯壞咗邊個負責; 物業責任; 失修罰款
  s45:
    en: owner must stop escalator use; expired permit; works in progress; responsible person penalty
    zh: 負責人須停用自動梯; 自動梯准用證過期; 工程未完; 業主罰則; 扶梯
  s46:
    en: escalator maintenance monthly; must hire registered contractor; how often to service; installation or alteration; escalator service contract; maintenance frequency; who may remove
    zh: 自動梯每月保養; 須聘註冊承辦商; 自動梯幾耐保養一次; 安裝更改; 扶梯; 扶梯維保單位; 保養合約; 拆卸
  s47:
    en: registered escalator contractor duties; enough workers and tools; type approval; safe works
    zh: 註冊自動梯承辦商責任; 自動梯公司; 足夠人手工具; 種類許可; 扶梯
  s48:
    en: registered escalator engineer duties; safety precautions; approved components
    zh: 註冊自動梯工程師責任; 安全預防措施; 認可部件; 扶梯
  s49:
    en: registered escalator worker duties; mechanic works safely; fine
    zh: 註冊自動梯工程人員責任; 自動梯技工; 安全施工; 扶梯
  s50:
    en: escalator engineer examines in person; on-site supervision
    zh: 自動梯工程師親自檢驗; 現場監督; 扶梯
  s51:
    en: new escalator examination; commissioning test; before first use
    zh: 新自動梯檢驗; 投入使用前; 新自動梯驗收; 扶梯
  s52:
    en: escalator examination after major alteration; modernisation; before resuming
    zh: 自動梯主要更改後檢驗; 自動梯翻新; 恢復使用前; 扶梯
  s53:
    en: escalator examination every 6 months; periodic inspection; how often; half-yearly; registered engineer; missed inspection fine
    zh: 自動梯定期檢驗; 每六個月; 自動梯幾耐驗一次; 半年驗一次; 扶梯定檢; 註冊工程師; 冇驗罰款
  s54:
    en: escalator safety certificate; engineer signs; unsafe result reported
    zh: 自動梯安全證書; 工程師簽發; 驗自動梯不合格; 扶梯
  s55:
    en: safety certificate after escalator alteration; affected part
    zh: 自動梯更改後安全證書; 受影響部分; 扶梯
  s56:
    en: apply for escalator use permit; renew licence; EMSD approval
    zh: 申請自動梯准用證; 自動梯紙續期; 機電署批准; 使用許可; 扶梯
  s57:
    en: escalator permit validity; 6 months; expiry date; how long licence lasts; renewal cycle; half a year
    zh: 自動梯准用證有效期; 六個月; 到期; 自動梯紙幾耐續; 半年; 扶梯許可證期限
  s58:
    en: escalator resumption permit; back in service after major alteration
    zh: 自動梯復用證; 主要更改後重開自動梯; 扶梯
  s59:
    en: lost escalator permit; duplicate; damaged
    zh: 遺失自動梯准用證; 補領複本; 損毀; 扶梯
  s60:
    en: escalator prohibition order; EMSD shuts down; ban on use
    zh: 自動梯禁止令; 機電署封自動梯; 勒令停用; 扶梯
  s61:
    en: cut power to escalator; disconnect electricity; reconnection
    zh: 截斷自動梯電力; 停電; 重新接駁; 扶梯
  s62:
    en: stop escalator works; cessation order; unsafe working
    zh: 自動梯工程停止令; 勒令停工; 不安全施工; 扶梯
  s63:
    en: cancel escalator prohibition or cessation order; application
    zh: 申請取消自動梯禁止令; 撤銷停止令; 解封; 扶梯
  s64:
    en: escalator examination order; EMSD requires engineer's report
    zh: 自動梯檢驗令; 機電署要求報告; 扶梯
  s65:
    en: escalator removal order; dismantle dangerous equipment
    zh: 自動梯拆除令; 拆走危險自動梯; 扶梯
  s66:
    en: escalator improvement order; rectify defects; EMSD notice
    zh: 自動梯改善令; 糾正欠妥; 機電署命令; 扶梯
  s67:
    en: EMSD removes escalator in default; order ignored; government works
    zh: 機電署代拆自動梯; 不遵從命令; 代辦工程; 扶梯
  s68:
    en: subcontracting escalator works; unregistered subcontractor; written approval
    zh: 自動梯工程分判限制; 外判非註冊承辦商; 書面批准; 扶梯
  s69:
    en: display escalator use permit; where to post certificate
    zh: 展示自動梯准用證; 自動梯紙貼喺邊; 扶梯
  s70:
    en: report escalator accident; 24 hours; notify EMSD; contractor's investigation report 7 days; passenger falls on escalator; who reports; written notice deadline
    zh: 呈報自動梯事故; 自動梯意外; 24小時內通知機電署; 7天內調查報告; 扶梯; 自動梯夾傷跌傷; 幾耐內要報; 負責人通知承辦商
  s71:
    en: EMSD investigates escalator incident; assistance and information
    zh: 機電署調查自動梯事故; 提供協助資料; 扶梯
  s73:
    en: lift Registrar functions; handles applications
    zh: 升降機註冊主任職能; 處理申請
  s74:
    en: register as lift contractor; apply for licence; fit and proper; start a lift company; maintenance firm licence; registration conditions
    zh: 註冊升降機承辦商; 申請牌照; 適當人選; 開𨋢公司; 電梯維保資質; 註冊條件
  s75:
    en: renew lift contractor registration; renewal application; late renewal
    zh: 升降機承辦商註冊續期; 續牌; 逾期申請
  s76:
    en: lift contractor registration validity; 5 years; expiry
    zh: 升降機承辦商註冊有效期; 五年; 屆滿
  s77:
    en: lift contractor application result; 90 days; reasons for refusal
    zh: 升降機承辦商申請結果; 90日; 拒絕理由
  s78:
    en: register as lift engineer; apply for licence; fit and proper; become RLE; elevator engineer licence; experience needed
    zh: 註冊升降機工程師; 申請牌照; 適當人選; 點做註冊𨋢工程師; 電梯工程師牌; 所需經驗
  s79:
    en: renew lift engineer registration; renewal application; late renewal
    zh: 升降機工程師註冊續期; 續牌; 逾期申請
  s80:
    en: lift engineer registration validity; 5 years; expiry
    zh: 升降機工程師註冊有效期; 五年; 屆滿
  s81:
    en: lift engineer application result; 90 days; reasons for refusal
    zh: 升降機工程師申請結果; 90日; 拒絕理由
  s82:
    en: register as lift worker; apply for licence; fit and proper; lift mechanic licence; elevator technician; experience needed
    zh: 註冊升降機工程人員; 申請牌照; 適當人選; 𨋢師傅點攞牌; 電梯維修工證; 所需經驗
  s83:
    en: renew lift worker registration; renewal application; late renewal
    zh: 升降機工程人員註冊續期; 續牌; 逾期申請
  s84:
    en: lift worker registration validity; 5 years; expiry
    zh: 升降機工程人員註冊有效期; 五年; 屆滿
  s85:
    en: lift worker application result; 90 days; reasons for refusal
    zh: 升降機工程人員申請結果; 90日; 拒絕理由
  s86:
    en: register as escalator contractor; apply for licence; fit and proper
    zh: 註冊自動梯承辦商; 申請牌照; 適當人選
  s87:
    en: renew escalator contractor registration; renewal application; late renewal
    zh: 自動梯承辦商註冊續期; 續牌; 逾期申請
  s88:
    en: escalator contractor registration validity; 5 years; expiry
    zh: 自動梯承辦商註冊有效期; 五年; 屆滿
  s89:
    en: escalator contractor application result; 90 days; reasons for refusal
    zh: 自動梯承辦商申請結果; 90日; 拒絕理由
  s90:
    en: register as escalator engineer; apply for licence; fit and proper
    zh: 註冊自動梯工程師; 申請牌照; 適當人選
  s91:
    en: renew escalator engineer registration; renewal application; late renewal
    zh: 自動梯工程師註冊續期; 續牌; 逾期申請
  s92:
    en: escalator engineer registration validity; 5 years; expiry
    zh: 自動梯工程師註冊有效期; 五年; 屆滿
  s93:
    en: escalator engineer application result; 90 days; reasons for refusal
    zh: 自動梯工程師申請結果; 90日; 拒絕理由
  s94:
    en: register as escalator worker; apply for licence; fit and proper
    zh: 註冊自動梯工程人員; 申請牌照; 適當人選
  s95:
    en: renew escalator worker registration; renewal application; late renewal
    zh: 自動梯工程人員註冊續期; 續牌; 逾期申請
  s96:
    en: escalator worker registration validity; 5 years; expiry
    zh: 自動梯工程人員註冊有效期; 五年; 屆滿
  s97:
    en: escalator worker application result; 90 days; reasons for refusal
    zh: 自動梯工程人員申請結果; 90日; 拒絕理由
  s98:
    en: lift trade certificate of registration; registration number
    zh: 升降機業註冊證書; 註冊編號
  s99:
    en: lift engineer or worker registration card; issue
    zh: 升降機人員註冊證; 發證
  s100:
    en: lost lift registration card; duplicate certificate
    zh: 遺失升降機人員註冊證; 補領複本
  s101:
    en: cancel lift registration; struck off; ceased business
    zh: 取消升降機註冊; 釘牌; 結業
  s102:
    en: suspend lift registration; breach of conditions
    zh: 暫時吊銷升降機註冊; 停牌
  s103:
    en: notice of lift deregistration; reasons; effective date
    zh: 取消吊銷註冊通知; 理由; 生效日期
  s104:
    en: return lift registration card; 14 days
    zh: 交回註冊證書; 14日
  s105:
    en: registers of lift contractors engineers and workers
    zh: 升降機承辦商工程師名冊; 工程人員名冊
  s106:
    en: check lift contractor is registered; public inspection
    zh: 查閱註冊𨋢公司; 公眾查冊
  s107:
    en: lift disciplinary offence; professional misconduct; negligence
    zh: 升降機違紀行為; 專業失當; 疏忽
  s109:
    en: complain about lift contractor or engineer; referral
    zh: 投訴𨋢公司工程師; 轉介
  s111:
    en: lift disciplinary hearing; witnesses; evidence
    zh: 升降機紀律聆訊; 證人; 證據
  s112:
    en: lift disciplinary sanctions; reprimand; fine; suspension
    zh: 升降機紀律處分; 譴責; 罰款; 停牌
  s113:
    en: publish lift disciplinary order; Gazette
    zh: 公布紀律命令; 刊憲
  s115:
    en: appeal EMSD lift decision; permit refused; appealable orders
    zh: 不服機電署決定上訴; 准用證被拒; 可上訴命令
  s117:
    en: how to lodge lift appeal; 30 days; notice of appeal
    zh: 如何提出升降機上訴; 30日; 上訴通知
  s119:
    en: lift appeal hearing; board powers; evidence
    zh: 升降機上訴聆訊; 委員會權力
  s120:
    en: outcome of lift appeal; confirm vary or revoke
    zh: 升降機上訴結果; 確認更改撤銷
  s122:
    en: lift appeal on point of law; Court of First Instance
    zh: 就法律論點上訴; 原訟法庭
  s123:
    en: special authorization for lift works; non-qualified person
    zh: 特別授權進行升降機工程; 非合資格人士
  s126:
    en: lift trade secrets; officer confidentiality
    zh: 升降機商業秘密; 保密
  s128:
    en: EMSD demands lift documents; written notice
    zh: 機電署索取升降機文件; 書面通知
  s129:
    en: EMSD entry after lift incident; no warrant; non-domestic premises
    zh: 事故後機電署進入; 毋須手令; 非住用處所
  s131:
    en: routine EMSD lift check; spot inspection; entry
    zh: 機電署例行巡查; 抽查升降機
  s132:
    en: warrant for lift incident investigation; enter homes
    zh: 調查升降機事故手令; 進入住宅
  s135:
    en: search warrant for lift offence; seize evidence
    zh: 升降機罪行搜查令; 檢取證據
  s136:
    en: obstructing EMSD officer; penalty
    zh: 妨礙機電署人員; 罰則
  s137:
    en: EMSD officer shows identity; proof of authority
    zh: 機電署人員出示證件; 授權證明
  s138:
    en: seized lift parts; return or forfeiture
    zh: 被檢取物件; 發還或沒收
  s139:
    en: compensation for seized items; loss or damage
    zh: 檢取物件補償; 損失損壞
  s140:
    en: vandalising lift or escalator; misuse; false information; tampering with elevator; wilful interference; misleading EMSD
    zh: 破壞升降機自動梯; 誤用干擾; 虛假資料; 搞壞部𨋢; 故意干擾電梯; 向機電署交假文件
  s141:
    en: director liable for lift offence; company officers; partners
    zh: 升降機罪行董事責任; 公司人員; 合夥人
  s142:
    en: lift prosecution time limit; 6 months from discovery
    zh: 升降機檢控期限; 發現後6個月
  s143:
    en: lift numbering; identification marks; location plan
    zh: 升降機編號; 識別標記; 位置圖則
  s144:
    en: EMSD recovers cost; default works bill
    zh: 機電署追討費用; 代辦工程
  s145:
    en: lift codes of practice; design code; works code
    zh: 升降機實務守則; 設計守則; 工程守則
  s146:
    en: approval of other lift standards; outside codes
    zh: 核准其他升降機守則; 外間標準
  s147:
    en: legal effect of lift code; breach as evidence
    zh: 升降機守則法律效力; 作為證據
  s148:
    en: exemption from lift rules; factory goods lift; apply to EMSD
    zh: 豁免升降機規定; 工廠貨𨋢; 申請
  s149:
    en: serving lift orders; post; notices
    zh: 送達升降機命令; 郵寄通知
  s150:
    en: lift application requirements; comply with regulations
    zh: 升降機申請規定; 符合規例
  s152:
    en: lift fees not refundable; refund
    zh: 升降機費用不退還; 退款
  s158:
    en: old lifts installed by March 1994; former building regulations
    zh: 1994年前舊𨋢; 舊建築物規例
  s159:
    en: old escalators installed by March 1994; former regulations
    zh: 1994年前舊自動梯; 舊規例
  sch1:
    en: meaning of major alteration; lift and escalator modernisation
    zh: 主要更改定義; 電梯更新工程
  sch1_s1:
    en: what is a major lift alteration; replace doors or machine; change speed or load
    zh: 升降機主要更改; 換門換機; 改速度載重
  sch1_s2:
    en: what is a major escalator alteration; replace drive or brake; increase speed
    zh: 自動梯主要更改; 更換驅動制動; 加速
  sch2:
    en: lift safety components; safety gear; overspeed governor; buffer; unintended car movement
    zh: 升降機安全部件; 安全鉗; 限速器; 緩衝器; 防機廂不正常移動
  sch2_P1_s1:
    en: safety gear; stop falling lift; safety component
    zh: 安全鉗; 制停升降機; 安全部件
  sch3:
    en: safety equipment list; escalator brake; broken chain device
    zh: 安全設備清單; 自動梯制動器; 斷鏈裝置
  sch4:
    en: non-passenger lifts; service lift; goods lift; mechanized parking
    zh: 不可載人升降機; 載物升降機; 貨𨋢; 機械泊車
  sch5:
    en: lift and escalator maintenance and examination intervals; how often
    zh: 升降機自動梯保養檢驗周期; 幾耐一次
  sch5_P1_s1:
    en: lift servicing interval; once a month
    zh: 升降機保養周期; 每月一次; 電梯維保
  sch5_P2_s2:
    en: lift examination interval; every 12 months
    zh: 升降機檢驗周期; 每年驗𨋢
  sch5_P2_s3:
    en: early annual lift examination; last 2 months; keep anniversary date
    zh: 提早年檢; 最後2個月; 保留到期日
  sch5_P3_s2:
    en: lift load test interval; 5 years
    zh: 升降機負載檢驗周期; 五年
  sch5_P3_s3:
    en: early lift load test; last 2 months
    zh: 提早負載檢驗; 最後2個月
  sch5_P4_s1:
    en: escalator servicing interval; monthly
    zh: 自動梯保養周期; 每月
  sch5_P5_s2:
    en: escalator examination interval; 6 months
    zh: 自動梯檢驗周期; 半年
  sch5_P5_s3:
    en: early escalator examination; last 2 months
    zh: 提早檢驗自動梯; 最後2個月
  sch6:
    en: lift load test method; examination with load
    zh: 升降機負載檢驗方法; 試重
  sch6_s1:
    en: full rated load test; overload device 90 to 110%; brake test
    zh: 滿載測試; 超載裝置; 制動器測試
  sch7:
    en: reportable lift and escalator incidents; death or injury; rope breakage; brake or drive failure; door interlock failure
    zh: 須呈報電梯事故; 傷亡; 斷纜; 制動驅動故障; 門鎖失靈
  sch7_P1_s1:
    en: death or injury involving lift; reportable incident
    zh: 升降機導致傷亡; 須呈報事故
  sch7_P1_s3:
    en: lift suspension rope breaks; reportable incident
    zh: 𨋢斷纜; 懸吊纜索斷裂須呈報
  sch7_P1_s4:
    en: lift brake or overload device failure; reportable incident
    zh: 升降機制動器超載裝置故障; 須呈報事故
  sch7_P2_s1:
    en: death or injury involving escalator; reportable incident
    zh: 自動梯導致傷亡; 須呈報事故
  sch7_P2_s3:
    en: escalator brake or step chain failure; reportable incident
    zh: 扶梯制動器梯級鏈故障; 須呈報事故
  sch8:
    en: lift and escalator contractor requirements; staffing
    zh: 升降機自動梯承辦商註冊要求; 人手
  sch8_P2_s1:
    en: lift company minimum staff; director or engineer
    zh: 𨋢公司最低人手; 董事工程師資格
  sch8_P3_s1:
    en: escalator company minimum staff; director or engineer
    zh: 自動梯公司最低人手; 董事工程師資格
  sch9:
    en: lift and escalator engineer qualifications
    zh: 升降機自動梯工程師資格
  sch9_P2_s1:
    en: how to become lift engineer; RPE or degree; years of experience
    zh: 升降機工程師資歷; 專業工程師或學位; 工作經驗
  sch9_P3_s1:
    en: lift engineer CPD; 90 hours training; renewal
    zh: 升降機工程師續期; 90小時進修
  sch9_P4_s1:
    en: how to become escalator engineer; RPE or degree; years of experience
    zh: 自動梯工程師資歷; 專業工程師或學位; 工作經驗
  sch9_P5_s1:
    en: escalator engineer CPD; 90 hours training; renewal
    zh: 自動梯工程師續期; 90小時進修
  sch10:
    en: lift and escalator worker qualifications
    zh: 升降機自動梯工程人員資格
  sch10_P1_s1:
    en: how to become lift worker; apprenticeship; 4 years experience
    zh: 升降機技工資歷; 學徒; 4年經驗
  sch10_P2_s1:
    en: lift worker renewal; 30 hours training
    zh: 升降機工程人員續期; 30小時訓練
  sch10_P3_s1:
    en: how to become escalator worker; apprenticeship; 4 years experience
    zh: 自動梯技工資歷; 學徒; 4年經驗
  sch10_P4_s1:
    en: escalator worker renewal; 30 hours training
    zh: 自動梯工程人員續期; 30小時訓練
